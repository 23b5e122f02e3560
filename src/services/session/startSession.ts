import {setApiSession} from '@/services/api/apiClient';
import type {SignInResult} from '@/services/api/generated/api';
import {setAccount} from '@/store/sessionSlice';
import type {AppThunk} from '@/store/storeTypes';
import {clearServerData} from './clearServerData';
import {expireSession} from './endSession';
import {TOKEN_KEY} from './tokenKey';

export function startSession({token, ...account}: SignInResult): AppThunk {
  return async (dispatch, _getState, {adapters}) => {
    // A response for the previous account may have been cached after its sign-out.
    await dispatch(clearServerData());
    await adapters.secureStorage.setItem(TOKEN_KEY, token);
    setApiSession({token, onExpire: () => dispatch(expireSession())});
    dispatch(setAccount(account));
  };
}
