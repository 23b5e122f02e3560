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

/** Returns the index of the first posting that is at least `position`. */
function seekPosition(postings: Uint32Array, position: number): number {
  return findFirstIndex(
    0,
    postings.length,
    index => (postings[index] ?? 0) >= position,
  );
}

export interface PositionRange {
  minPosition?: number;
  limit: number;
}

/** Returns the first positions that are in all of the ascending `postingLists`. */
export function intersectPostings(
  postingLists: Uint32Array[],
  {minPosition = 0, limit}: PositionRange,
): number[] {
  const [shortestList = new Uint32Array(), ...otherLists] =
    postingLists.toSorted((first, second) => first.length - second.length);
  const candidates = shortestList.subarray(
    seekPosition(shortestList, minPosition),
  );
  const positions = [];
  for (const position of candidates) {
    if (
      otherLists.every(list => list[seekPosition(list, position)] === position)
    ) {
      positions.push(position);
    }
    if (positions.length === limit) {
      break;
    }
  }
  return positions;
}
