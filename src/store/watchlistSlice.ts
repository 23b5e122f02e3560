import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  Locale,
  WatchlistDelta,
  WatchlistItem,
} from '@/services/api/generated/api';

/** The watchlist as the server last sent it, without pending writes. */
interface WatchlistState {
  itemsByTitleId: Record<string, WatchlistItem>;
  revision: number;
  /** Null until the whole list has been downloaded. */
  lastFullPull: {locale: Locale; timeMs: number} | null;
}

const initialState: WatchlistState = {
  itemsByTitleId: {},
  revision: 0,
  lastFullPull: null,
};

export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState,
  reducers: {
    replaceWatchlist: (
      _state,
      {
        payload,
      }: PayloadAction<WatchlistDelta & Pick<WatchlistState, 'lastFullPull'>>,
    ) => ({
      itemsByTitleId: Object.fromEntries(
        payload.items.map(item => [item.titleId, item]),
      ),
      revision: payload.revision,
      lastFullPull: payload.lastFullPull,
    }),
    applyWatchlistDelta: (
      state,
      {payload: delta}: PayloadAction<WatchlistDelta>,
    ) => {
      state.revision = delta.revision;
      for (const item of delta.items) {
        if (item.deleted) {
          delete state.itemsByTitleId[item.titleId];
        } else {
          state.itemsByTitleId[item.titleId] = item;
        }
      }
    },
    /** Makes the next pull download the whole list. */
    expireWatchlist: ({lastFullPull}) => {
      if (lastFullPull) {
        lastFullPull.timeMs = 0;
      }
    },
    clearWatchlist: () => initialState,
  },
});

export const {
  replaceWatchlist,
  applyWatchlistDelta,
  expireWatchlist,
  clearWatchlist,
} = watchlistSlice.actions;
