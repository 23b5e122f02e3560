import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryContent} from '@/components/feedback/QueryContent';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useTrophies} from '@/hooks/progress/useTrophies';
import {TrophyList} from './TrophyList';
import {TrophyRoomSkeleton} from './TrophyRoomSkeleton';

export function TrophiesScreen(): ReactNode {
  const {t} = useTranslation('trophies');
  const query = useTrophies({});
  return (
    <Screen glowColor="amber">
      <DetailHeader heading={t('heading')} />
      <QueryContent query={query} skeleton={<TrophyRoomSkeleton />}>
        {room => <TrophyList unfilteredRoom={room} />}
      </QueryContent>
    </Screen>
  );
}
