import {toFilterTokenGroups} from '../filterTokens.js';
import type {DocumentIndex} from '../memory-index/documentIndex.js';
import {findPostings} from '../memory-index/invertedIndex.js';
import {
  intersectPostings,
  mergePostings,
} from '../memory-index/postingOperations.js';
import type {SearchFilters} from '../schemas.js';

export interface FilteredIndex<Id = unknown> extends DocumentIndex<Id> {
  /** Returns the positions of the `limit` most famous documents that pass the filters and are in all of `postingLists`. */
  findPositions(postingLists: Uint32Array[], limit: number): number[];
}

/** Returns one posting list for each filter. */
export function findFilterPostings(
  {filterTokens}: DocumentIndex,
  filters: SearchFilters,
): Uint32Array[] {
  return toFilterTokenGroups(filters).flatMap(tokens => {
    const postingLists = tokens.map(token => findPostings(filterTokens, token));
    return postingLists.length > 1
      ? [mergePostings(postingLists)]
      : postingLists;
  });
}

export function filterIndex<Id>(
  index: DocumentIndex<Id>,
  filters: SearchFilters = {},
): FilteredIndex<Id> {
  const filterPostings = findFilterPostings(index, filters);
  return {
    ...index,
    findPositions: (postingLists, limit) =>
      intersectPostings([...postingLists, ...filterPostings], limit),
  };
}
