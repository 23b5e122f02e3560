import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TitleSummary} from '@/services/api/generated/api';
import {clearAccount} from './sessionSlice';

const MAX_VIEWED_TITLE_COUNT = 500;

/** A title whose page was opened, with what offline search matches and filters on. */
export interface ViewedTitle extends TitleSummary {
  originalName: string;
  genreIds: number[];
  countryCodes: string[];
  streamingServiceIds: string[];
}

/** Most recent first. */
export const viewedTitlesSlice = createSlice({
  name: 'viewedTitles',
  initialState: (): ViewedTitle[] => [],
  reducers: {
    recordViewedTitle: (titles, {payload: title}: PayloadAction<ViewedTitle>) =>
      [title, ...titles.filter(({id}) => id !== title.id)].slice(
        0,
        MAX_VIEWED_TITLE_COUNT,
      ),
  },
  extraReducers: builder => builder.addCase(clearAccount, () => []),
});

export const {recordViewedTitle} = viewedTitlesSlice.actions;
