import type {ReactNode} from 'react';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';

export function AccountDataScreen(): ReactNode {
  return (
    <Screen>
      <DetailHeader heading="AccountData" />
    </Screen>
  );
}
