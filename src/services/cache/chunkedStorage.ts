import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Driver} from 'redux-remember';

/** Android cannot read a row over about 2 MB. The `u` flag keeps surrogate pairs in one chunk. */
const CHUNK_PATTERN = /[^]{1,100000}/gu;

function getChunkKey(key: string, chunkIndex: number): string {
  return `${key}/${chunkIndex}`;
}

/** Stores a value of any size as numbered chunks, with the chunk count under the key itself. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkCount = Number(await AsyncStorage.getItem(key));
    if (!chunkCount) {
      return null;
    }
    const entries = await AsyncStorage.multiGet(
      Array.from({length: chunkCount}, (_, index) => getChunkKey(key, index)),
    );
    return entries.map(([, chunk]) => chunk).join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const previousChunkCount = Number(await AsyncStorage.getItem(key)) || 0;
    // The same call blanks the chunks that a longer previous value left behind.
    const entries = Array.from(
      {length: Math.max(chunks.length, previousChunkCount)},
      (_, index): [string, string] => [
        getChunkKey(key, index),
        chunks[index] ?? '',
      ],
    );
    await AsyncStorage.multiSet([...entries, [key, String(chunks.length)]]);
  },
} satisfies Driver;
