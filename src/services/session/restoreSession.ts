import {i18n} from '@/i18n/i18n';
import {setApiSession} from '@/services/api/apiClient';
import {markReady} from '@/store/appStatusSlice';
import {selectLocale} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';
import {expireSession} from './endSession';
import {TOKEN_KEY} from './tokenKey';

/** Completes startup, after the stored state has been read. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, {adapters}) => {
    setApiSession(null);
    if (getState().session.status === 'signedIn') {
      // A backup restored on another phone has the state but no readable token.
      const token = await adapters.secureStorage
        .getItem(TOKEN_KEY)
        .catch(() => null);
      if (token) {
        setApiSession({token, onExpire: () => dispatch(expireSession())});
      } else {
        void dispatch(expireSession());
      }
    }
    await i18n.changeLanguage(selectLocale(getState()));
    dispatch(markReady());
  };
}
