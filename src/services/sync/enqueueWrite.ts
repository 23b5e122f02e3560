import {nanoid} from '@reduxjs/toolkit';
import {appendWrite} from '@/store/pendingWritesSlice';
import {selectOwnerId, selectPendingWrites} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';
import {pushPendingWrites} from './synchronizeAccount';
import type {Write} from './writes';

/** Shows the write at once, and resolves after the first attempt to send it. */
export function enqueueWrite(write: Write): AppThunk {
  return (dispatch, getState) => {
    // The latest `updatedAt` wins, so it must increase even if the device's clock is set back.
    const previousWrite = selectPendingWrites(getState()).at(-1);
    const minTimeMs = previousWrite
      ? Date.parse(previousWrite.updatedAt) + 1
      : 0;
    dispatch(
      appendWrite({
        ...write,
        id: nanoid(),
        ownerId: selectOwnerId(getState()),
        updatedAt: new Date(Math.max(Date.now(), minTimeMs)).toISOString(),
      }),
    );
    return dispatch(pushPendingWrites());
  };
}
