import {combineSlices} from '@reduxjs/toolkit';
import {appStatusSlice} from './appStatusSlice';
import {deviceSettingsSlice} from './deviceSettingsSlice';
import {pendingWritesSlice} from './pendingWritesSlice';
import {practiceSlice} from './practiceSlice';
import {sessionSlice} from './sessionSlice';
import {toastsSlice} from './toastsSlice';
import {viewedTitlesSlice} from './viewedTitlesSlice';
import {watchlistSlice} from './watchlistSlice';

export const rootReducer = combineSlices(
  appStatusSlice,
  deviceSettingsSlice,
  pendingWritesSlice,
  practiceSlice,
  sessionSlice,
  toastsSlice,
  viewedTitlesSlice,
  watchlistSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export const PERSISTED_SLICES: (keyof RootState)[] = [
  'deviceSettings',
  'pendingWrites',
  'practice',
  'session',
  'viewedTitles',
  'watchlist',
];
