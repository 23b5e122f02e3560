import {difference, uniq} from 'es-toolkit';
import {findWholeNamePostings} from '../memory-index/documentIndex.js';
import type {PositionRange} from '../memory-index/postingOperations.js';
import {listRequiredWords} from '../stopWords.js';
import {findFilterPostings, type FilteredIndex} from './filterIndex.js';
import {findWordPostings} from './findWordPostings.js';
import type {Interpretation} from './listInterpretations.js';

/** Without a limit, the many titles named "Home" would keep "Home Alone" off the first pages. */
const MAX_LEADING_WHOLE_NAME_COUNT = 20;

function findNamePostings(index: FilteredIndex, text: string): Uint32Array[] {
  return [findWholeNamePostings(index, text)];
}

function findPhrasePostings(index: FilteredIndex, text: string): Uint32Array[] {
  const words = listRequiredWords(text);
  const lastWord = words.pop() ?? '';
  return [
    ...uniq(words).map(word => findWordPostings(index, word, false)),
    findWordPostings(index, lastWord, true),
  ];
}

/**
 * Returns the positions of up to `limit` matches: whole names first, however obscure,
 * and then the rest by fame. A `minPosition` above 0 continues within the rest.
 */
export function findMatches(
  index: FilteredIndex,
  interpretations: Interpretation[],
  {minPosition = 0, limit}: PositionRange,
): number[] {
  const findPositions = (
    findPostingLists: typeof findPhrasePostings,
    range: PositionRange,
  ): number[] =>
    interpretations.flatMap(({text, year}) =>
      index.findPositions(
        [
          ...findPostingLists(index, text),
          ...findFilterPostings(index, {year}),
        ],
        range,
      ),
    );

  const leadingMatches = uniq(
    findPositions(findNamePostings, {limit: MAX_LEADING_WHOLE_NAME_COUNT}),
  ).slice(0, MAX_LEADING_WHOLE_NAME_COUNT);
  const range = {minPosition, limit: limit + leadingMatches.length};
  const otherMatches = difference(
    uniq([
      ...findPositions(findNamePostings, range),
      ...findPositions(findPhrasePostings, range),
    ]),
    leadingMatches,
  ).sort((first, second) => first - second);
  return [...(minPosition === 0 ? leadingMatches : []), ...otherMatches].slice(
    0,
    limit,
  );
}
