import type {Home, TitleDetails} from '@/services/api/generated/api';
import {
  getTitleQueryKey,
  HOME_QUERY_KEY,
  USER_DATA_KEY,
} from '@/services/cache/queryKeys';
import {removeWrite} from '@/store/pendingWritesSlice';
import {selectOwnerId, selectPendingWrites} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';
import {showToast} from '@/store/toastsSlice';
import {getErrorMessage, isRefusal} from '@/utils/apiErrors';
import {announceReward} from './announceReward';
import {applyWritesToTitle} from './applyWrites';
import {pullAccount, pullWatchlist} from './pullServerState';
import {sendWrite} from './sendWrite';
import type {PendingWrite} from './writes';

/** Screens overlay these on `USER_DATA_KEY` queries, which must be refetched before the overlay is removed. */
const USER_DATA_WRITE_TYPES: PendingWrite['type'][] = [
  'interaction',
  'rating',
  'practiceMatch',
];

/** The other edits share one refetch, after the last of them. Opening a title needs none. */
function needsUserDataRefetch(
  write: PendingWrite,
  queue: PendingWrite[],
): boolean {
  const lastEdit = queue.filter(({type}) => type !== 'resume').at(-1);
  return (
    USER_DATA_WRITE_TYPES.includes(write.type) || write.id === lastEdit?.id
  );
}

/** Updates the device's copy of the server data, so that removing the write's overlay changes nothing on screen. */
function refreshWrittenData(write: PendingWrite): AppThunk {
  return async (dispatch, _getState, {serverCache}) => {
    if (write.type === 'watchlist') {
      await dispatch(pullWatchlist());
    } else if (write.type === 'account') {
      await dispatch(pullAccount());
    } else if (write.type === 'resume') {
      await serverCache.updateResponse<Home>(HOME_QUERY_KEY, home => ({
        ...home,
        lastTitle: write.title,
      }));
      // The update would otherwise mark the rest of the response as fresh.
      await serverCache.queryClient.invalidateQueries({
        queryKey: HOME_QUERY_KEY,
        refetchType: 'none',
      });
    } else if (write.type === 'interaction' || write.type === 'rating') {
      const queryKey = getTitleQueryKey(write.title.id);
      await serverCache.updateResponse<TitleDetails>(queryKey, title =>
        applyWritesToTitle(title, [write]),
      );
      void serverCache.queryClient.invalidateQueries({queryKey});
    }
  };
}

/** Resolves once the server has accepted or refused the write. */
function submitWrite(write: PendingWrite): AppThunk {
  return async (dispatch, getState) => {
    const [result] = await Promise.allSettled([sendWrite(write)]);
    if (result.status === 'rejected' && !isRefusal(result.reason)) {
      throw result.reason;
    }
    // The response can arrive after another account has signed in.
    if (selectOwnerId(getState()) !== write.ownerId) {
      return;
    }
    if (result.status === 'rejected') {
      dispatch(
        showToast({tone: 'error', message: getErrorMessage(result.reason)}),
      );
      return;
    }
    if (result.value) {
      dispatch(announceReward(result.value));
    }
    await dispatch(refreshWrittenData(write));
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
      await dispatch(submitWrite(write));
      if (needsUserDataRefetch(write, selectPendingWrites(getState()))) {
        await queryClient.invalidateQueries({queryKey: [USER_DATA_KEY]});
      }
      dispatch(removeWrite(write.id));
    }
  };
}
