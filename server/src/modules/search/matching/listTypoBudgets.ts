import {isEqual, uniqWith} from 'es-toolkit';
import type {DocumentIndex} from '../memory-index/documentIndex.js';
import {findWordPostings} from './findWordPostings.js';

const SHORT_WORD_MIN_LENGTH = 2;
const ONE_TYPO_MIN_LENGTH = 4;
const TWO_TYPOS_MIN_LENGTH = 8;
const NUMBER = /^\d+$/;

export interface TypedWord {
  text: string;
  isLast: boolean;
  maxTypoCount: number;
}

/** A shorter word is corrected only beside such a word, and keeps its first letter, as "rey" does in "rey leao". */
export function isCorrectable(word: string): boolean {
  return word.length >= ONE_TYPO_MIN_LENGTH && !NUMBER.test(word);
}

function getMaxTypoCount(word: string): number {
  if (word.length < SHORT_WORD_MIN_LENGTH || NUMBER.test(word)) {
    return 0;
  }
  return word.length >= TWO_TYPOS_MIN_LENGTH ? 2 : 1;
}

/** The typos that each attempt allows in a word that some name has, and in a word that none has. */
const ATTEMPTS = [
  {indexedWord: 0, unknownWord: 1},
  {indexedWord: 0, unknownWord: 2},
  {indexedWord: 1, unknownWord: 2},
];

/** Returns the ways to allow typos in `words`, likeliest and cheapest first. */
export function listTypoBudgets(
  index: DocumentIndex,
  words: string[],
): TypedWord[][] {
  if (!words.some(isCorrectable)) {
    return [];
  }
  const typedWords = words.map((text, wordIndex) => {
    const isLast = wordIndex === words.length - 1;
    return {
      text,
      isLast,
      isIndexed: findWordPostings(index, text, isLast).length > 0,
    };
  });
  const budgets = ATTEMPTS.map(({indexedWord, unknownWord}) =>
    typedWords.map(({text, isLast, isIndexed}) => ({
      text,
      isLast,
      maxTypoCount: Math.min(
        isIndexed ? indexedWord : unknownWord,
        getMaxTypoCount(text),
      ),
    })),
  );
  return uniqWith(budgets, isEqual).filter(budget =>
    budget.some(word => word.maxTypoCount > 0),
  );
}
