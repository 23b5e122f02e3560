import {useState, type ReactNode} from 'react';
import {VerticalList} from '@/components/layout/VerticalList';
import {useLocale} from '@/hooks/account/useAccount';
import {usePullToRefresh} from '@/hooks/feedback/usePullToRefresh';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import {useDeviceDate} from '@/hooks/time/useCurrentTime';
import {useWatchlistSortOrder} from '@/hooks/watchlist/useWatchlist';
import type {WatchlistItem} from '@/services/api/generated/api';
import {AdvisorCard} from './AdvisorCard';
import {buildWatchlistRows} from './buildWatchlistRows';
import {EmptyWatchlist} from './EmptyWatchlist';
import {WatchlistItemRow} from './WatchlistItemRow';
import {WatchlistSectionHeader} from './WatchlistSectionHeader';

interface WatchlistSectionsProps {
  items: WatchlistItem[];
  onRefresh(): unknown;
}

export function WatchlistSections({
  items,
  onRefresh,
}: WatchlistSectionsProps): ReactNode {
  const {sortOrder} = useWatchlistSortOrder();
  const locale = useLocale();
  const today = useDeviceDate();
  const columnCount = useListColumnCount();
  const refreshControl = usePullToRefresh(onRefresh);
  const [swipedTitleId, setSwipedTitleId] = useState<string | null>(null);
  const isEmpty = items.length === 0;

  function updateSwipedTitle(titleId: string, isSwiped: boolean): void {
    if (isSwiped) {
      setSwipedTitleId(titleId);
    } else {
      setSwipedTitleId(currentId => (currentId === titleId ? null : currentId));
    }
  }

  return (
    <VerticalList
      // A new order starts at the top.
      key={sortOrder}
      data={buildWatchlistRows(items, {sortOrder, locale, today})}
      keyExtractor={row => (row.type === 'item' ? row.item.titleId : row.state)}
      getItemType={row => row.type}
      numColumns={columnCount}
      overrideItemLayout={(layout, row) => {
        layout.span = row.type === 'section' ? columnCount : 1;
      }}
      renderItem={({item: row}) =>
        row.type === 'section' ? (
          <WatchlistSectionHeader section={row} isListEmpty={isEmpty} />
        ) : (
          <WatchlistItemRow
            item={row.item}
            today={today}
            isSwiped={row.item.titleId === swipedTitleId}
            onSwipeChange={isSwiped =>
              updateSwipedTitle(row.item.titleId, isSwiped)
            }
          />
        )
      }
      ListHeaderComponent={isEmpty ? null : <AdvisorCard />}
      ListFooterComponent={isEmpty ? <EmptyWatchlist /> : null}
      onScrollBeginDrag={() => setSwipedTitleId(null)}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator
    />
  );
}
