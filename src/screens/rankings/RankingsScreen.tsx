import type {ReactNode} from 'react';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';

export function RankingsScreen(): ReactNode {
  return (
    <Screen>
      <DetailHeader heading="Rankings" />
    </Screen>
  );
}
