import type {ReactNode} from 'react';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';

export function IndexesScreen(): ReactNode {
  return (
    <Screen>
      <DetailHeader heading="Indexes" />
    </Screen>
  );
}
