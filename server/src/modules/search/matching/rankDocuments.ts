import {union} from 'es-toolkit';
import type {SearchDocument} from '../memory-index/createDocumentStore.js';
import {findWholeNamePostings} from '../memory-index/documentIndex.js';
import {listRequiredWords} from '../stopWords.js';
import {createScorer} from './createScorer.js';
import {findFilterPostings, type FilteredIndex} from './filterIndex.js';
import {findWordPostings} from './findWordPostings.js';
import {listInterpretations} from './listInterpretations.js';
import {splitJoinedWords} from './splitJoinedWords.js';

/**
 * Matches are read whole names first, then by fame, and each run of this many pages
 * is ranked on its own. That gives all pages one order without scoring every match.
 */
const PAGES_PER_WINDOW = 3;
const CORRECTION_WEIGHT = 0.01;

interface RankingRequest {
  /** The normalized query, followed by its spelling corrections. */
  phrases: string[];
  offset?: number;
  pageSize: number;
}

export interface RankedPage<Id> {
  documents: SearchDocument<Id>[];
  hasNextPage: boolean;
}

function findPhrasePostings(index: FilteredIndex, text: string): Uint32Array[] {
  const words = listRequiredWords(text);
  return words.map((word, wordIndex) =>
    findWordPostings(index, word, wordIndex === words.length - 1),
  );
}

export function rankDocuments<Id>(
  index: FilteredIndex<Id>,
  {phrases: [query = '', ...corrections], offset = 0, pageSize}: RankingRequest,
): RankedPage<Id> {
  const interpretations = [
    ...[query, ...splitJoinedWords(index, query)].flatMap(phrase =>
      listInterpretations(phrase, 1),
    ),
    ...corrections.flatMap(phrase =>
      listInterpretations(phrase, CORRECTION_WEIGHT),
    ),
  ];
  const windowSize = pageSize * PAGES_PER_WINDOW;
  const pageStart = offset % windowSize;
  const windowStart = offset - pageStart;
  const windowEnd = windowStart + windowSize;

  const findMatches = (
    findPostingLists: (text: string) => Uint32Array[],
  ): number[] =>
    interpretations
      .flatMap(({text, year}) =>
        index.findPositions(
          [...findPostingLists(text), ...findFilterPostings(index, {year})],
          // One more match shows whether another page follows.
          windowEnd + 1,
        ),
      )
      .sort((first, second) => first - second);
  const positions = union(
    findMatches(text => [findWholeNamePostings(index, text)]),
    findMatches(text => findPhrasePostings(index, text)),
  );

  const scoreDocument = createScorer(interpretations);
  return {
    documents: positions
      .slice(windowStart, windowEnd)
      .map(index.getDocument)
      .map(document => ({document, score: scoreDocument(document)}))
      .sort((first, second) => second.score - first.score)
      .slice(pageStart, pageStart + pageSize)
      .map(({document}) => document),
    hasNextPage: positions.length > offset + pageSize,
  };
}
