import {setApiSession} from '@/services/api/apiClient';
import {deleteSession} from '@/services/api/generated/api';
import {removeWritesOfOwner} from '@/store/pendingWritesSlice';
import {selectOwnerId} from '@/store/selectors';
import {clearAccount} from '@/store/sessionSlice';
import type {AppThunk} from '@/store/storeTypes';
import {clearServerData} from './clearServerData';
import {TOKEN_KEY} from './tokenKey';

function endSession(status: 'signedOut' | 'expired'): AppThunk {
  return async (dispatch, _getState, {adapters}) => {
    setApiSession(null);
    dispatch(clearAccount(status));
    await Promise.all([
      dispatch(clearServerData()),
      adapters.secureStorage.removeItem(TOKEN_KEY),
      adapters.pushGateway.unregisterToken(),
      adapters.reminderScheduler.replaceReminders([]),
    ]);
  };
}

/** Handles a 401. The account's pending writes stay for its next sign-in. */
export function expireSession(): AppThunk {
  return endSession('expired');
}

/** Ends the session on this device alone, and discards the account's unsent writes. */
export function discardSession(): AppThunk {
  return (dispatch, getState) => {
    dispatch(removeWritesOfOwner(selectOwnerId(getState())));
    return dispatch(endSession('signedOut'));
  };
}

/** It works offline too: revoking the token is best effort. */
export function signOut(): AppThunk {
  return async dispatch => {
    await Promise.allSettled([deleteSession(), dispatch(discardSession())]);
  };
}
