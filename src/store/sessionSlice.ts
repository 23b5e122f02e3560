import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Account} from '@/services/api/generated/api';

export type SessionState =
  /** `expired` follows a 401, so that sign-in can say why it is back. */
  | {status: 'signedOut' | 'expired' | 'guest'; account: null}
  | {status: 'signedIn'; account: Account};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({status: 'signedOut', account: null}),
  reducers: {
    setAccount: (_state, {payload: account}: PayloadAction<Account>) =>
      ({status: 'signedIn', account}) as const,
    clearAccount: (
      _state,
      {payload: status}: PayloadAction<'signedOut' | 'expired' | 'guest'>,
    ) => ({status, account: null}),
  },
});

export const {setAccount, clearAccount} = sessionSlice.actions;
