import {toFilterTokenGroups} from '../filterTokens.js';
import type {DocumentIndex} from '../memory-index/documentIndex.js';
import {findPostings} from '../memory-index/invertedIndex.js';
import {
  intersectPostings,
  mergePostings,
  type PositionRange,
} from '../memory-index/postingOperations.js';
import type {SearchFilters} from '../schemas.js';

export interface FilteredIndex<
  Summary = unknown,
> extends DocumentIndex<Summary> {
  /** Returns the positions of the most famous documents that pass the filters and are in all of `postingLists`. */
  findPositions(postingLists: Uint32Array[], range: PositionRange): number[];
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

export function filterIndex<Summary>(
  index: DocumentIndex<Summary>,
  filters: SearchFilters = {},
): FilteredIndex<Summary> {
  const filterPostings = findFilterPostings(index, filters);
  return {
    ...index,
    findPositions: (postingLists, range) =>
      intersectPostings([...postingLists, ...filterPostings], range),
  };
}
