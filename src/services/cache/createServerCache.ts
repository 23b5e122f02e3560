import {hashKey, QueryClient, type QueryKey} from '@tanstack/react-query';
import {experimental_createQueryPersister as createQueryPersister} from '@tanstack/react-query-persist-client';
import {createBoundedStorage} from './createBoundedStorage';

/** Change this when a cached response changes shape; older entries are then discarded. */
const CACHE_VERSION = '1';
const KEY_PREFIX = 'query';
const MAX_CACHE_LENGTH = 4_000_000;
/** TMDB's terms allow six months. */
const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

export interface ServerCache {
  queryClient: QueryClient;
  /** Removes every response, from memory and from the device. */
  clear(): Promise<void>;
  /** Removes every response from the device, and keeps those in memory. */
  clearStorage(): Promise<void>;
  /** Edits a cached response, in memory and on the device. Without one, it does nothing. */
  updateResponse<Data>(
    queryKey: QueryKey,
    updateData: (data: Data) => Data,
  ): Promise<void>;
}

export function createServerCache(): ServerCache {
  const storage = createBoundedStorage(KEY_PREFIX, MAX_CACHE_LENGTH);
  const persister = createQueryPersister({
    storage,
    prefix: KEY_PREFIX,
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    refetchOnRestore: 'always',
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      // A request fails at once when offline, instead of pausing, so that the
      // screen shows cached data or the retry view.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        persister: persister.persisterFn,
      },
      mutations: {networkMode: 'always'},
    },
  });

  async function updateResponse<Data>(
    queryKey: QueryKey,
    updateData: (data: Data) => Data,
  ): Promise<void> {
    const data =
      queryClient.getQueryData<Data>(queryKey) ??
      (await persister.retrieveQuery<Data>(hashKey(queryKey)));
    if (data !== undefined) {
      queryClient.setQueryData(queryKey, updateData(data));
      await persister.persistQueryByKey(queryKey, queryClient);
    }
  }

  return {
    queryClient,
    updateResponse,
    clearStorage: storage.clear,
    clear: () => {
      queryClient.clear();
      return storage.clear();
    },
  };
}
