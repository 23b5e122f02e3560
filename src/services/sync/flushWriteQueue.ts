import type {TitleDetails} from '@/services/api/generated/api';
import {getTitleQueryKey, USER_DATA_KEY} from '@/services/cache/queryKeys';
import {removeWrite} from '@/store/pendingWritesSlice';
import {selectPendingWrites} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';
import {showToast} from '@/store/toastsSlice';
import {getErrorMessage, isRefusal} from '@/utils/apiErrors';
import {announceReward} from './announceReward';
import {applyWritesToTitle} from './applyWrites';
import {pullAccount, pullWatchlist} from './pullServerState';
import {sendWrite} from './sendWrite';
import type {PendingWrite} from './writes';

/** Updates the device's copy of the server data, so that removing the write's overlay changes nothing on screen. */
function refreshWrittenData(write: PendingWrite): AppThunk {
  return async (dispatch, _getState, {serverCache: {queryClient}}) => {
    if (write.type === 'watchlist') {
      await dispatch(pullWatchlist());
    } else if (write.type === 'account') {
      await dispatch(pullAccount());
    } else if (write.type === 'interaction' || write.type === 'rating') {
      const queryKey = getTitleQueryKey(write.title.id);
      queryClient.setQueryData<TitleDetails>(
        queryKey,
        title => title && applyWritesToTitle(title, [write]),
      );
      void queryClient.invalidateQueries({queryKey, refetchType: 'all'});
    }
  };
}

/** Sends the account's writes in order. It drops a refused write, and rejects at the first other failure. */
export function flushWriteQueue(): AppThunk {
  return async (dispatch, getState, {serverCache: {queryClient}}) => {
    const getNextWrite = (): PendingWrite | undefined =>
      getState().session.status === 'signedIn'
        ? selectPendingWrites(getState())[0]
        : undefined;

    for (let write = getNextWrite(); write; write = getNextWrite()) {
      try {
        const reward = await sendWrite(write);
        if (reward) {
          dispatch(announceReward(reward));
        }
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        dispatch(showToast({tone: 'error', message: getErrorMessage(error)}));
        dispatch(removeWrite(write.id));
        continue;
      }
      await dispatch(refreshWrittenData(write));
      if (selectPendingWrites(getState()).length === 1) {
        await queryClient.invalidateQueries({queryKey: [USER_DATA_KEY]});
      }
      dispatch(removeWrite(write.id));
    }
  };
}
