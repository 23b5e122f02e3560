import {createSelector} from '@reduxjs/toolkit';
import {getDeviceLocale} from '@/i18n/getDeviceLocale';
import type {Locale, ThemePreference} from '@/services/api/generated/api';
import {
  applyWritesToUser,
  applyWritesToWatchlist,
} from '@/services/sync/applyWrites';
import {GUEST_OWNER_ID} from '@/services/sync/writes';
import type {RootState} from './rootReducer';

const createAppSelector = createSelector.withTypes<RootState>();

export function selectOwnerId(state: RootState): string {
  return state.session.account?.user.id ?? GUEST_OWNER_ID;
}

export const selectPendingWrites = createAppSelector(
  [state => state.pendingWrites, selectOwnerId],
  (writes, ownerId) => writes.filter(write => write.ownerId === ownerId),
);

/** The signed-in user with their pending setting changes, or null. */
export const selectUser = createAppSelector(
  [state => state.session.account, selectPendingWrites],
  (account, writes) =>
    account ? applyWritesToUser(account.user, writes) : null,
);

/** The watchlist with its pending edits, by title id. */
export const selectWatchlist = createAppSelector(
  [state => state.watchlist.itemsByTitleId, selectPendingWrites],
  applyWritesToWatchlist,
);

export function selectLocale(state: RootState): Locale {
  return (
    selectUser(state)?.locale ??
    state.deviceSettings.locale ??
    getDeviceLocale()
  );
}

export function selectThemePreference(state: RootState): ThemePreference {
  return selectUser(state)?.theme ?? state.deviceSettings.theme ?? 'system';
}
