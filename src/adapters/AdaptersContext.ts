import {createContext, use} from 'react';
import type {DeviceAdapters} from './DeviceAdapters';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = use(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters must be called inside AdaptersContext');
  }
  return adapters;
}
