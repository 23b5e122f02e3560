import AsyncStorage from '@react-native-async-storage/async-storage';
import {chunkedStorage} from './chunkedStorage';
import {createBoundedStorage} from './createBoundedStorage';

const readStoredValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(
    ([, value]) => value ?? '',
  );

describe('chunked storage', () => {
  const LARGE_VALUE = 'Ação 🎬\n!'.repeat(300_000);
  const MAX_ROW_BYTES = 1_000_000;

  it('returns a value of several megabytes unchanged', async () => {
    await chunkedStorage.setItem('key', LARGE_VALUE);

    expect((await chunkedStorage.getItem('key')) === LARGE_VALUE).toBe(true);
  });

  it('writes rows that Android can read, with no split surrogate pair', async () => {
    await chunkedStorage.setItem('key', LARGE_VALUE);

    const rows = await readStoredValues();
    expect(Math.max(...rows.map(row => Buffer.byteLength(row)))).toBeLessThan(
      MAX_ROW_BYTES,
    );
    expect(rows.every(row => row.isWellFormed())).toBe(true);
  });

  it('keeps nothing of a longer previous value', async () => {
    await chunkedStorage.setItem('key', LARGE_VALUE);

    await chunkedStorage.setItem('key', 'short');

    expect((await readStoredValues()).filter(Boolean).sort()).toEqual([
      '1',
      'short',
    ]);
  });
});

describe('bounded storage', () => {
  const storage = createBoundedStorage('cache', 10);
  const readItems = (...keys) => Promise.all(keys.map(storage.getItem));

  it('evicts the least recently written value past its limit', async () => {
    await Promise.all(
      ['cache-a', 'cache-b', 'cache-a', 'cache-c'].map(key =>
        storage.setItem(key, '1234'),
      ),
    );

    expect(await readItems('cache-a', 'cache-b', 'cache-c')).toEqual([
      '1234',
      null,
      '1234',
    ]);
  });

  it('recovers from a damaged index', async () => {
    await AsyncStorage.setItem('cache/index', '[["cache-a",');
    await storage.setItem('cache-a', '1234');

    await storage.setItem('cache-b', '5678');

    expect(await storage.getItem('cache-b')).toBe('5678');
  });

  it('clears only its own keys', async () => {
    await AsyncStorage.setItem('state/pendingWrites', '1');
    await storage.setItem('cache-a', '1234');

    await storage.clear();

    expect(await AsyncStorage.getAllKeys()).toEqual(['state/pendingWrites']);
  });
});
