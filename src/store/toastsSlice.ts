import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import type {Write} from '@/services/sync/writes';
import {clearAccount} from './sessionSlice';

const MAX_TOAST_COUNT = 2;

export interface Toast {
  id: string;
  message: string;
  tone: 'success' | 'error' | 'reward';
  /** Adds an undo button that enqueues this write. */
  undoWrite?: Write;
}

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: (): Toast[] => [],
  reducers: {
    showToast: {
      prepare: (toast: Omit<Toast, 'id'>) => ({
        payload: {...toast, id: nanoid()},
      }),
      reducer: (toasts, {payload: toast}: PayloadAction<Toast>) =>
        [
          ...toasts.filter(({message}) => message !== toast.message),
          toast,
        ].slice(-MAX_TOAST_COUNT),
    },
    dismissToast: (toasts, {payload: toastId}: PayloadAction<string>) =>
      toasts.filter(({id}) => id !== toastId),
  },
  extraReducers: builder => builder.addCase(clearAccount, () => []),
});

export const {showToast, dismissToast} = toastsSlice.actions;
