import AsyncStorage from '@react-native-async-storage/async-storage';
import {Mutex} from 'async-mutex';

interface BoundedStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

/**
 * A cache over the AsyncStorage keys that start with `keyPrefix`. Past
 * `maxTotalLength` characters, it evicts the least recently written values.
 */
export function createBoundedStorage(
  keyPrefix: string,
  maxTotalLength: number,
): BoundedStorage {
  const indexKey = `${keyPrefix}/index`;
  const mutex = new Mutex();

  async function removeAllItems(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove([
      indexKey,
      ...keys.filter(key => key.startsWith(keyPrefix)),
    ]);
  }

  async function writeItem(key: string, value: string): Promise<void> {
    // The index lists each key with its value's length, newest first.
    const storedIndex: [string, number][] = JSON.parse(
      (await AsyncStorage.getItem(indexKey)) ?? '[]',
    );
    const index: [string, number][] = [[key, value.length]];
    let totalLength = value.length;
    for (const [otherKey, length] of storedIndex.filter(
      ([storedKey]) => storedKey !== key,
    )) {
      totalLength += length;
      if (totalLength > maxTotalLength) {
        await AsyncStorage.removeItem(otherKey);
      } else {
        index.push([otherKey, length]);
      }
    }
    await AsyncStorage.multiSet([
      [indexKey, JSON.stringify(index)],
      [key, value],
    ]);
  }

  return {
    getItem: key => AsyncStorage.getItem(key),
    // On a full device or a damaged index, the cache gives up its space to the write queue.
    setItem: (key, value) =>
      mutex.runExclusive(() => writeItem(key, value).catch(removeAllItems)),
    removeItem: key => AsyncStorage.removeItem(key),
    clear: () => mutex.runExclusive(removeAllItems),
  };
}
