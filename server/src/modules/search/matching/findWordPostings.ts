import type {DocumentIndex} from '../memory-index/documentIndex.js';
import {findPostings} from '../memory-index/invertedIndex.js';

/** The last word of a query may be unfinished. */
export function findWordPostings(
  index: DocumentIndex,
  word: string,
  isLast: boolean,
): Uint32Array {
  return isLast
    ? index.findPrefixPostings(word)
    : findPostings(index.words, word);
}
