import {
  importHistoryEntries,
  type HistoryCounts,
  type HistoryEntry,
} from '@/services/api/generated/api';
import {synchronizeAccount} from '@/services/sync/synchronizeAccount';
import {selectOwnerId} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';

export const BATCH_SIZE = 250;
const BATCH_TIMEOUT_MS = 30_000;

/**
 * Sends `entries` in batches and returns the counts of each. It bypasses the
 * write queue, whose device storage cannot hold 10 MB.
 */
export function uploadHistoryEntries(
  entries: HistoryEntry[],
  onBatchSent?: (entryCount: number) => void,
): AppThunk<Promise<HistoryCounts[]>> {
  return async (dispatch, getState, {serverCache}) => {
    const ownerId = selectOwnerId(getState());
    const batchCounts: HistoryCounts[] = [];
    try {
      for (let index = 0; index < entries.length; index += BATCH_SIZE) {
        if (selectOwnerId(getState()) !== ownerId) {
          throw new Error('the account changed during the history import');
        }
        const batch = entries.slice(index, index + BATCH_SIZE);
        batchCounts.push(
          await importHistoryEntries(
            {entries: batch},
            {timeout: BATCH_TIMEOUT_MS},
          ),
        );
        onBatchSent?.(batch.length);
      }
      return batchCounts;
    } finally {
      // The batches before a failure are stored too.
      void serverCache.queryClient.invalidateQueries();
      void dispatch(synchronizeAccount());
    }
  };
}
