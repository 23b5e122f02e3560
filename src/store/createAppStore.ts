import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {
  REMEMBER_REHYDRATED,
  rememberEnhancer,
  rememberReducer,
} from 'redux-remember';
import {i18n} from '@/i18n/i18n';
import {applyLocale} from '@/services/session/applyLocale';
import {restoreSession} from '@/services/session/restoreSession';
import {createStateStorage} from './createStateStorage';
import {
  deserializeSlice,
  serializeSlice,
  STORAGE_KEY_PREFIX,
} from './persistedFormat';
import {PERSISTED_SLICES, rootReducer, type RootState} from './rootReducer';
import {selectLocale} from './selectors';
import type {AppDispatch, ThunkDependencies} from './storeTypes';
import {showToast} from './toastsSlice';

/** Short, so that an edit reaches the disk before the user can close the app. */
export const PERSIST_DEBOUNCE_MS = 20;

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(dependencies: ThunkDependencies): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    type: REMEMBER_REHYDRATED,
    effect: (_action, {dispatch}) => dispatch(restoreSession()),
  });
  listeners.startListening({
    predicate: (_action, state) =>
      state.appStatus.isReady && selectLocale(state) !== i18n.language,
    effect: (_action, {dispatch}) => dispatch(applyLocale()),
  });

  const storage = createStateStorage(dependencies.serverCache);
  const persistence = rememberEnhancer(storage, PERSISTED_SLICES, {
    prefix: STORAGE_KEY_PREFIX,
    // The default throttle derives its delay from `Date`, so it stalls when the clock is set back.
    persistDebounce: PERSIST_DEBOUNCE_MS,
    serialize: serializeSlice,
    unserialize: deserializeSlice,
    errorHandler: () => {
      store.dispatch(
        showToast({tone: 'error', message: i18n.t('storageFailed')}),
      );
    },
  });

  const store: AppStore = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // These development checks walk the whole watchlist on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    // Outermost, so that its rehydration action passes through the listeners.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(persistence),
  });
  return store;
}
