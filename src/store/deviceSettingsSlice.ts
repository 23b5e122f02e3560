import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Locale, ThemePreference} from '@/services/api/generated/api';

export type WatchlistSortOrder = 'recent' | 'name' | 'release' | 'runtime';

/** `theme` and `locale` apply while no account is signed in. Without a `locale`, the device's language applies. */
interface DeviceSettings {
  theme?: ThemePreference;
  locale?: Locale;
  watchlistSortOrder?: WatchlistSortOrder;
}

export const deviceSettingsSlice = createSlice({
  name: 'deviceSettings',
  initialState: (): DeviceSettings => ({}),
  reducers: {
    updateDeviceSettings: (
      state,
      {payload}: PayloadAction<DeviceSettings>,
    ) => ({
      theme: payload.theme ?? state.theme,
      locale: payload.locale ?? state.locale,
      watchlistSortOrder:
        payload.watchlistSortOrder ?? state.watchlistSortOrder,
    }),
  },
});

export const {updateDeviceSettings} = deviceSettingsSlice.actions;
