import {setSyncFailed} from '@/store/appStatusSlice';
import type {AppThunk} from '@/store/storeTypes';
import {flushWriteQueue} from './flushWriteQueue';
import {pullAccount, pullWatchlist} from './pullServerState';

/** Runs one sync at a time. A failure is recorded in the store, which schedules the retry. */
function runSyncSteps(steps: AppThunk[]): AppThunk {
  return (dispatch, getState, {syncMutex}) =>
    syncMutex.runExclusive(async () => {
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
  return runSyncSteps([flushWriteQueue()]);
}

/** Pushes, then pulls. It never rejects. */
export function synchronizeAccount(): AppThunk {
  return runSyncSteps([flushWriteQueue(), pullAccount(), pullWatchlist()]);
}
