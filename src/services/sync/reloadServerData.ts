import {onlineManager} from '@tanstack/react-query';
import type {AppThunk} from '@/store/storeTypes';
import {expireWatchlist} from '@/store/watchlistSlice';
import {synchronizeAccount} from './synchronizeAccount';

/** Replaces the device's copies of server data. They stay while the server is unreachable. */
export function reloadServerData(): AppThunk {
  return async (dispatch, getState, {serverCache}) => {
    dispatch(expireWatchlist());
    await dispatch(synchronizeAccount());
    // A guest's sync sends no request, so it also succeeds offline.
    if (onlineManager.isOnline() && !getState().appStatus.hasSyncFailed) {
      await serverCache.clear();
    }
  };
}
