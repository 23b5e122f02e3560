import {nanoid} from '@reduxjs/toolkit';
import {appendWrite} from '@/store/pendingWritesSlice';
import {selectOwnerId} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';
import {pushPendingWrites} from './synchronizeAccount';
import type {Write} from './writes';

/** Shows the write at once, and resolves after the first attempt to send it. */
export function enqueueWrite(write: Write): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      appendWrite({
        ...write,
        id: nanoid(),
        ownerId: selectOwnerId(getState()),
        updatedAt: new Date().toISOString(),
      }),
    );
    return dispatch(pushPendingWrites());
  };
}
