import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Mutex} from 'async-mutex';
import type {DeviceAdapters} from '@/adapters/DeviceAdapters';
import type {ServerCache} from '@/services/cache/createServerCache';
import type {RootState} from './rootReducer';

export interface ThunkDependencies {
  adapters: DeviceAdapters;
  serverCache: ServerCache;
  /** Held while the write queue is being sent, so that writes leave in order. */
  syncMutex: Mutex;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
