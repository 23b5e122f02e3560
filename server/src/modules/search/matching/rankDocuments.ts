import {createScorer} from './createScorer.js';
import type {FilteredIndex} from './filterIndex.js';
import {findMatches} from './findMatches.js';
import {listInterpretations} from './listInterpretations.js';
import {splitJoinedWords} from './splitJoinedWords.js';

/**
 * Each window of this many pages of matches is ranked on its own.
 * That gives all pages one order without scoring every match.
 */
const PAGES_PER_WINDOW = 3;
const CORRECTION_WEIGHT = 0.01;

export interface PageRequest {
  /** The normalized query, followed by its spelling corrections. */
  phrases: string[];
  /** The position of the first match in the page's window. */
  minPosition?: number;
  /** The index of the page's first match within that window. */
  offset?: number;
}

export interface RankedPage {
  positions: number[];
  nextPage: PageRequest | null;
}

export function rankDocuments(
  index: FilteredIndex,
  {phrases, minPosition = 0, offset = 0}: PageRequest,
  pageSize: number,
): RankedPage {
  const [query = '', ...corrections] = phrases;
  const interpretations = [
    ...[query, ...splitJoinedWords(index, query)].flatMap(phrase =>
      listInterpretations(phrase, 1),
    ),
    ...corrections.flatMap(phrase =>
      listInterpretations(phrase, CORRECTION_WEIGHT),
    ),
  ];
  const windowSize = pageSize * PAGES_PER_WINDOW;
  const matches = findMatches(index, interpretations, {
    minPosition,
    limit: windowSize + 1,
  });
  const scoreDocument = createScorer(interpretations);
  const window = matches
    .slice(0, windowSize)
    .map(position => ({
      position,
      score: scoreDocument(index.getDocument(position)),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({position}) => position);

  const pageEnd = offset + pageSize;
  const nextPage =
    pageEnd < windowSize
      ? {phrases, minPosition, offset: pageEnd}
      : {phrases, minPosition: matches[windowSize], offset: 0};
  return {
    positions: window.slice(offset, pageEnd),
    nextPage: matches.length > pageEnd ? nextPage : null,
  };
}
