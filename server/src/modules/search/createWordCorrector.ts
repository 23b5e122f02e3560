import measureEditDistance from 'damerau-levenshtein';
import {memoize, minBy, sumBy, uniq} from 'es-toolkit';
import {
  isNumeric,
  ONE_TYPO_MIN_LENGTH,
  TWO_TYPOS_MIN_LENGTH,
} from './tokens.js';

interface WordCorrection {
  word: string;
  typoCount: number;
}

function countTypos(
  typedWord: string,
  word: string,
  isLastWord: boolean,
): number {
  if (isLastWord ? word.startsWith(typedWord) : word === typedWord) {
    return 0;
  }
  const isShort = typedWord.length < ONE_TYPO_MIN_LENGTH;
  if (isNumeric(typedWord) || (isShort && word[0] !== typedWord[0])) {
    return Infinity;
  }
  const maxTypoCount = typedWord.length >= TWO_TYPOS_MIN_LENGTH ? 2 : 1;
  // Each absent letter needs a typo of its own, which rules out most words cheaply.
  if (
    sumBy([...typedWord], letter => Number(!word.includes(letter))) >
    maxTypoCount
  ) {
    return Infinity;
  }
  // The last word may be unfinished, so it is also compared with prefixes of about its length.
  const prefixes =
    isLastWord && !isShort
      ? [-1, 0, 1].map(difference =>
          word.slice(0, typedWord.length + difference),
        )
      : [];
  const typoCount = Math.min(
    ...uniq([word, ...prefixes])
      .filter(
        target => Math.abs(target.length - typedWord.length) <= maxTypoCount,
      )
      .map(target => measureEditDistance(typedWord, target).steps),
  );
  return typoCount <= maxTypoCount ? typoCount : Infinity;
}

/** The result picks the word closest to `typedWord`; `typoCount` is infinite when none is close. */
export function createWordCorrector(
  typedWord: string,
  isLastWord: boolean,
): (words: string[]) => WordCorrection {
  const getTypoCount = memoize((word: string) =>
    countTypos(typedWord, word, isLastWord),
  );
  return words => {
    const word = minBy(words, getTypoCount) ?? '';
    const typoCount = getTypoCount(word);
    return {word: typoCount === 0 ? typedWord : word, typoCount};
  };
}
