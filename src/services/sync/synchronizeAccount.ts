import {setSyncFailed} from '@/store/appStatusSlice';
import type {AppThunk} from '@/store/storeTypes';
import {flushWriteQueue} from './flushWriteQueue';
import {pullAccount, pullWatchlist} from './pullServerState';

/** Runs one sync at a time. A failure is recorded in the store, which schedules the retry. */
function runSync({isPullRequired}: {isPullRequired: boolean}): AppThunk {
  return (dispatch, getState, {syncMutex}) =>
    syncMutex.runExclusive(async () => {
      // A success ends the retries, so it must include the pull that an earlier failure skipped.
      const steps =
        isPullRequired || getState().appStatus.hasSyncFailed
          ? [flushWriteQueue(), pullAccount(), pullWatchlist()]
          : [flushWriteQueue()];
      try {
        for (const step of steps) {
          if (getState().session.status === 'signedIn') {
            await dispatch(step);
          }
        }
        dispatch(setSyncFailed(false));
      } catch {
        dispatch(setSyncFailed(true));
      }
    });
}

export function pushPendingWrites(): AppThunk {
  return runSync({isPullRequired: false});
}

/** Pushes, then pulls. It never rejects. */
export function synchronizeAccount(): AppThunk {
  return runSync({isPullRequired: true});
}
