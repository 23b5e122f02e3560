import type {ReactNode} from 'react';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';

export function CastScreen(): ReactNode {
  return (
    <Screen>
      <DetailHeader heading="Cast" />
    </Screen>
  );
}
