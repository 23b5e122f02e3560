import {sumBy} from 'es-toolkit';
import {TypedFastBitSet} from 'typedfastbitset';
import {findFirstIndex} from './findFirstIndex.js';

/** Up to this many postings, sorting is faster than allocating and scanning a bit set. */
export const MAX_SORTED_POSTING_COUNT = 1000;

/** Returns each position in `postingLists` once, in ascending order. */
export function mergePostings(postingLists: Uint32Array[]): Uint32Array {
  const postings = new Uint32Array(sumBy(postingLists, list => list.length));
  let offset = 0;
  for (const list of postingLists) {
    postings.set(list, offset);
    offset += list.length;
  }
  return postings.length > MAX_SORTED_POSTING_COUNT
    ? new Uint32Array(new TypedFastBitSet(postings).array())
    : postings
        .sort()
        .filter((position, index) => position !== postings[index + 1]);
}

function hasPosition(postings: Uint32Array, position: number): boolean {
  const index = findFirstIndex(
    0,
    postings.length,
    index => (postings[index] ?? 0) >= position,
  );
  return postings[index] === position;
}

/** Returns the first `limit` positions that are in all of the ascending `postingLists`. */
export function intersectPostings(
  postingLists: Uint32Array[],
  limit: number,
): number[] {
  const [shortestList = [], ...otherLists] = postingLists.toSorted(
    (first, second) => first.length - second.length,
  );
  const positions = [];
  for (const position of shortestList) {
    if (otherLists.every(postings => hasPosition(postings, position))) {
      positions.push(position);
    }
    if (positions.length === limit) {
      break;
    }
  }
  return positions;
}
