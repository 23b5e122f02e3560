import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const appStatusSlice = createSlice({
  name: 'appStatus',
  initialState: {
    /** True once the stored state and the bearer token have been read. */
    isReady: false,
    hasSyncFailed: false,
  },
  reducers: {
    markReady: state => {
      state.isReady = true;
    },
    setSyncFailed: (
      state,
      {payload: hasSyncFailed}: PayloadAction<boolean>,
    ) => {
      state.hasSyncFailed = hasSyncFailed;
    },
  },
});

export const {markReady, setSyncFailed} = appStatusSlice.actions;
