import {i18n} from '@/i18n/i18n';
import {synchronizeAccount} from '@/services/sync/synchronizeAccount';
import {selectLocale} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';

/** Switches the interface to the selected locale. Cached server text stays on screen until it is refetched. */
export function applyLocale(): AppThunk {
  return async (dispatch, getState, {serverCache}) => {
    await i18n.changeLanguage(selectLocale(getState()));
    if (getState().session.status === 'signedIn') {
      await Promise.all([
        serverCache.queryClient.invalidateQueries(),
        dispatch(synchronizeAccount()),
      ]);
    }
  };
}
