import {sortBy, uniqBy} from 'es-toolkit';
import type {DocumentIndex} from '../memory-index/documentIndex.js';
import {
  getExactPostings,
  getPrefixPostings,
} from '../memory-index/invertedIndex.js';
import {mergePostings} from '../memory-index/postingOperations.js';
import {findSimilarPrefixes} from './findSimilarPrefixes.js';
import {findWordPostings} from './findWordPostings.js';
import {DISTINCTIVE_WORD_LENGTH, type TypedWord} from './listTypoBudgets.js';

interface WordCorrector {
  /** The documents that have the typed word or a similar one. */
  postings: Uint32Array;
  /** Picks, among the words of one of those documents, the closest to the typed word. */
  correctWord(words: string[]): {word: string; typoCount: number};
}

export function createWordCorrector(
  index: DocumentIndex,
  {text, isLast, maxTypoCount}: TypedWord,
): WordCorrector {
  const unchangedWord = {word: text, typoCount: 0};
  if (maxTypoCount === 0) {
    return {
      postings: findWordPostings(index, text, isLast),
      correctWord: () => unchangedWord,
    };
  }
  const isLong = text.length >= DISTINCTIVE_WORD_LENGTH;
  const variants = uniqBy(
    sortBy(findSimilarPrefixes(index.words.trie, text, maxTypoCount), [
      'typoCount',
    ]),
    variant => variant.node,
  ).map(({node, prefix, typoCount}) => {
    const isUnfinished = isLast && (isLong || typoCount === 0);
    const getPostings = isUnfinished ? getPrefixPostings : getExactPostings;
    return {
      prefix,
      typoCount,
      isUnfinished,
      postings: getPostings(index.words, node),
    };
  });
  return {
    postings: mergePostings(variants.map(variant => variant.postings)),
    correctWord: words => {
      for (const {prefix, typoCount, isUnfinished} of variants) {
        const word = words.find(word =>
          isUnfinished ? word.startsWith(prefix) : word === prefix,
        );
        if (word) {
          return {word: typoCount === 0 ? text : word, typoCount};
        }
      }
      return unchangedWord;
    },
  };
}
