import {getAccount, getWatchlist} from '@/services/api/generated/api';
import {selectLocale, selectOwnerId} from '@/store/selectors';
import {setAccount} from '@/store/sessionSlice';
import type {AppThunk} from '@/store/storeTypes';
import {applyWatchlistDelta, replaceWatchlist} from '@/store/watchlistSlice';

// Each pull discards its response if the account changed while it was in flight.

/** A delta omits changes to a title's name or poster, so the whole list is downloaded this often. */
const FULL_PULL_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

export function pullAccount(): AppThunk {
  return async (dispatch, getState) => {
    const account = await getAccount();
    if (selectOwnerId(getState()) === account.user.id) {
      dispatch(setAccount(account));
    }
  };
}

export function pullWatchlist(): AppThunk {
  return async (dispatch, getState) => {
    const ownerId = selectOwnerId(getState());
    const locale = selectLocale(getState());
    const {revision, lastFullPull} = getState().watchlist;
    const isDeltaEnough =
      lastFullPull?.locale === locale &&
      Date.now() - lastFullPull.timeMs < FULL_PULL_INTERVAL_MS;

    const response = await getWatchlist(isDeltaEnough ? {since: revision} : {});
    if (selectOwnerId(getState()) === ownerId) {
      dispatch(
        isDeltaEnough
          ? applyWatchlistDelta(response)
          : replaceWatchlist({
              ...response,
              lastFullPull: {locale, timeMs: Date.now()},
            }),
      );
    }
  };
}
