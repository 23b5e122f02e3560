import type {QueryClient} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import type {DeviceAdapters} from '@/adapters/DeviceAdapters';
import {setApiUrl} from '@/services/api/apiClient';
import {createServerCache} from '@/services/cache/createServerCache';
import {trackDeviceStatus} from '@/services/trackDeviceStatus';
import {createAppStore, type AppStore} from '@/store/createAppStore';

/** What lives as long as the JavaScript process, which on Android outlives the activity. */
export interface AppRuntime {
  adapters: DeviceAdapters;
  store: AppStore;
  queryClient: QueryClient;
}

export function createAppRuntime(
  adapters: DeviceAdapters,
  apiUrl: string,
): AppRuntime {
  setApiUrl(apiUrl);
  trackDeviceStatus();
  const serverCache = createServerCache();
  const store = createAppStore({adapters, serverCache, syncMutex: new Mutex()});
  return {adapters, store, queryClient: serverCache.queryClient};
}
