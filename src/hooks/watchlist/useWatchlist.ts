import {useMutation} from '@tanstack/react-query';
import type {WatchlistItem} from '@/services/api/generated/api';
import type {QueryState} from '@/services/cache/QueryState';
import {synchronizeAccount} from '@/services/sync/synchronizeAccount';
import {
  updateDeviceSettings,
  type WatchlistSortOrder,
} from '@/store/deviceSettingsSlice';
import {selectWatchlist} from '@/store/selectors';
import {useIsOnline} from '../device/useIsOnline';
import {useAppDispatch, useAppSelector} from '../store/useStore';

const SYNC_ERROR = new Error('The device is offline or the last sync failed.');

/** The stored watchlist with its pending edits. `data` is undefined while an empty list could be a missing download. */
export function useWatchlist(): QueryState<WatchlistItem[]> {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectWatchlist);
  const isDownloaded = useAppSelector(
    state => state.watchlist.lastFullPull !== null,
  );
  const hasSyncFailed = useAppSelector(state => state.appStatus.hasSyncFailed);
  const isOnline = useIsOnline();
  const {mutateAsync, isPending} = useMutation({
    mutationFn: () => dispatch(synchronizeAccount()),
  });
  return {
    data: isDownloaded || items.size > 0 ? [...items.values()] : undefined,
    error: hasSyncFailed || !isOnline ? SYNC_ERROR : null,
    isFetching: isPending,
    refetch: mutateAsync,
  };
}

export function useWatchlistSortOrder(): {
  sortOrder: WatchlistSortOrder;
  setSortOrder(sortOrder: WatchlistSortOrder): void;
} {
  const dispatch = useAppDispatch();
  return {
    sortOrder: useAppSelector(
      state => state.deviceSettings.watchlistSortOrder ?? 'recent',
    ),
    setSortOrder: watchlistSortOrder =>
      dispatch(updateDeviceSettings({watchlistSortOrder})),
  };
}
