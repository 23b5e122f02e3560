import {isEqual, uniqWith} from 'es-toolkit';
import type {DocumentIndex} from '../memory-index/documentIndex.js';
import {findWordPostings} from './findWordPostings.js';

/** Alone, a shorter word is one typo away from too many others. */
export const DISTINCTIVE_WORD_LENGTH = 4;
/** The shortest word that may have one typo, and two. In a phrase, the other words rule out wrong corrections. */
const TYPO_MIN_LENGTHS = {
  onlyWord: [DISTINCTIVE_WORD_LENGTH, 8],
  phraseWord: [3, 6],
};
/** The typos that each attempt allows in a word that some name has, and in a word that none has. */
const ATTEMPTS = [
  {indexedWord: 0, unknownWord: 1},
  {indexedWord: 0, unknownWord: 2},
  {indexedWord: 1, unknownWord: 2},
];
/** Bounds the time for which one search can hold the event loop. */
const MAX_WORD_COUNT = 15;
const NUMBER = /^\d+$/;

export interface TypedWord {
  text: string;
  isLast: boolean;
  maxTypoCount: number;
}

function isDistinctive(word: string): boolean {
  return word.length >= DISTINCTIVE_WORD_LENGTH && !NUMBER.test(word);
}

function getMaxTypoCount(word: string, otherWords: string[]): number {
  const minLengths =
    TYPO_MIN_LENGTHS[
      otherWords.some(isDistinctive) ? 'phraseWord' : 'onlyWord'
    ];
  return NUMBER.test(word)
    ? 0
    : minLengths.filter(length => word.length >= length).length;
}

/** Returns the ways to allow typos in `words`, likeliest and cheapest first. */
export function listTypoBudgets(
  index: DocumentIndex,
  words: string[],
): TypedWord[][] {
  if (words.length > MAX_WORD_COUNT) {
    return [];
  }
  const typedWords = words.map((text, wordIndex) => {
    const isLast = wordIndex === words.length - 1;
    return {
      text,
      isLast,
      isIndexed: findWordPostings(index, text, isLast).length > 0,
      maxTypoCount: getMaxTypoCount(text, words.toSpliced(wordIndex, 1)),
    };
  });
  const budgets = ATTEMPTS.map(({indexedWord, unknownWord}) =>
    typedWords.map(({text, isLast, isIndexed, maxTypoCount}) => ({
      text,
      isLast,
      maxTypoCount: Math.min(
        isIndexed ? indexedWord : unknownWord,
        maxTypoCount,
      ),
    })),
  );
  return uniqWith(budgets, isEqual).filter(budget =>
    budget.some(word => word.maxTypoCount > 0),
  );
}
