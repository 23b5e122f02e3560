import {setImmediate} from 'node:timers/promises';

/** Maps each integer key to its postings: the ascending positions of the documents that have it. */
export interface PostingTable {
  keyCount: number;
  /** The postings of `key` run from `offsets[key]` to `offsets[key + 1]`. */
  offsets: Uint32Array;
  postings: Uint32Array;
}

/** Pairs of a key and a position. An array for each key would take several times the memory. */
export interface PostingBatch {
  keys: Uint32Array;
  positions: Uint32Array;
}

/** `keyLists` holds the keys of consecutive documents, from `firstPosition` on. */
export function createPostingBatch(
  keyLists: number[][],
  firstPosition: number,
): PostingBatch {
  const keys = [];
  const positions = [];
  for (const [index, keyList] of keyLists.entries()) {
    for (const key of new Set(keyList)) {
      keys.push(key);
      positions.push(firstPosition + index);
    }
  }
  return {keys: new Uint32Array(keys), positions: new Uint32Array(positions)};
}

/** A counting sort by `mapKey(key)`, which must be below `keyCount`. */
export async function buildPostingTable(
  batches: PostingBatch[],
  keyCount: number,
  mapKey: (key: number) => number,
): Promise<PostingTable> {
  const counts = new Uint32Array(keyCount);
  for (const {keys} of batches) {
    await setImmediate();
    for (const key of keys.map(mapKey)) {
      counts[key] = (counts[key] ?? 0) + 1;
    }
  }

  const offsets = new Uint32Array(keyCount + 1);
  let postingCount = 0;
  counts.forEach((count, key) => {
    postingCount += count;
    offsets[key + 1] = postingCount;
  });

  const postings = new Uint32Array(postingCount);
  const nextOffsets = offsets.slice();
  for (const {keys, positions} of batches) {
    await setImmediate();
    keys.map(mapKey).forEach((key, index) => {
      const offset = nextOffsets[key] ?? 0;
      postings[offset] = positions[index] ?? 0;
      nextOffsets[key] = offset + 1;
    });
  }
  return {keyCount, offsets, postings};
}

/** Returns the postings of each key from `startKey` up to, but not including, `endKey`. */
export function getPostings(
  {offsets, postings}: PostingTable,
  startKey: number,
  endKey = startKey + 1,
): Uint32Array {
  return postings.subarray(offsets[startKey], offsets[endKey]);
}
