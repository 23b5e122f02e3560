import {TvIcon} from '@solar-icons/react-native/linear/tv';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/base/IconButton';
import {QueryContent} from '@/components/feedback/QueryContent';
import {Screen} from '@/components/layout/Screen';
import {TabHeader} from '@/components/layout/TabHeader';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useWatchlist} from '@/hooks/watchlist/useWatchlist';
import {SortButton} from './SortButton';
import {SyncBanner} from './SyncBanner';
import {WatchlistSections} from './WatchlistSections';
import {WatchlistSkeleton} from './WatchlistSkeleton';

export function WatchlistScreen(): ReactNode {
  const {t} = useTranslation(['watchlist', 'streamingServices']);
  const navigation = useStackNavigation();
  const query = useWatchlist();
  const hasTitles = Boolean(query.data?.length);
  return (
    <Screen>
      <TabHeader heading={t('heading')}>
        <IconButton
          icon={TvIcon}
          label={t('streamingServices:heading')}
          onPress={() => navigation.push('MyServices')}
        />
        {hasTitles && <SortButton />}
      </TabHeader>
      <SyncBanner query={query} />
      <QueryContent query={query} skeleton={<WatchlistSkeleton />}>
        {items => <WatchlistSections items={items} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
