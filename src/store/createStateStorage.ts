import {Mutex} from 'async-mutex';
import type {Driver} from 'redux-remember';
import {chunkedStorage} from '@/services/cache/chunkedStorage';
import type {ServerCache} from '@/services/cache/createServerCache';

export function createStateStorage(serverCache: ServerCache): Driver {
  // Without it, a retry could overwrite a newer value.
  const mutex = new Mutex();

  async function writeSlice(key: string, value: string): Promise<void> {
    try {
      await chunkedStorage.setItem(key, value);
    } catch {
      // On a full device, cached responses can be downloaded again; pending writes cannot.
      await serverCache.clearStorage();
      await chunkedStorage.setItem(key, value);
    }
  }

  return {
    // redux-remember discards every slice when the read of one rejects.
    getItem: key => chunkedStorage.getItem(key).catch(() => null),
    setItem: (key, value) => mutex.runExclusive(() => writeSlice(key, value)),
  };
}
