import type {AppThunk} from '@/store/storeTypes';
import {clearWatchlist} from '@/store/watchlistSlice';

/** Removes the device's copies of server data. Pending writes stay. */
export function clearServerData(): AppThunk {
  return (dispatch, _getState, {serverCache}) => {
    dispatch(clearWatchlist());
    return serverCache.clear();
  };
}
