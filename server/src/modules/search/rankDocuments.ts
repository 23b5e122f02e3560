import {sql, type SQL} from 'drizzle-orm';
import type {DocumentTable} from '../../db/schema/search.js';
import {listInterpretations} from './listInterpretations.js';
import {listNamePatterns} from './listNamePatterns.js';
import type {SearchFilters} from './schemas.js';
import {bindParameter, selectDocuments} from './selectDocuments.js';
import {listRequiredWords} from './stopWords.js';
import {quoteToken, toFilterTokens, toNameToken} from './tokens.js';
import {matchAll, matchAny, matchPrefix, toFilterTerms} from './tsquery.js';

/**
 * Matches are read whole names first, then by fame, and each run of this many pages
 * is ranked on its own. That gives all pages one order without scoring every match.
 */
const PAGES_PER_WINDOW = 3;
/** Lets the kind of match order the documents that have no votes. */
export const BASE_FAME = 2;
const CORRECTION_WEIGHT = 0.01;

interface RankingRequest {
  /** The normalized query, followed by its spelling corrections. */
  phrases: string[];
  filters?: SearchFilters;
  offset?: number;
  pageSize: number;
}

/** The subquery `ranked (id, fame, position)`. `createRankingParameters` fills its placeholders. */
export function rankDocuments(table: DocumentTable): SQL {
  const candidateLimit = bindParameter('candidateLimit', 'integer');
  return sql`(
    WITH candidates AS (
      ${selectDocuments(table, bindParameter('nameQuery', 'tsquery'), candidateLimit)}
      UNION ALL
      ${selectDocuments(table, bindParameter('wordQuery', 'tsquery'), candidateLimit)}
      LIMIT ${candidateLimit}
    ), scores AS (
      SELECT id, fame,
        (row_number() OVER () - 1) / ${bindParameter('windowSize', 'integer')} AS window_index,
        (fame + ${BASE_FAME}) * (
          SELECT weight
          FROM unnest(${bindParameter('patterns', 'text[]')}, ${bindParameter('weights', 'real[]')}) AS patterns (pattern, weight)
          WHERE strpos(names, pattern) > 0 LIMIT 1
        ) AS score
      FROM candidates
    )
    SELECT id, fame, row_number() OVER (ORDER BY window_index, score DESC, id) AS position
    FROM scores ORDER BY window_index, score DESC, id
    OFFSET ${bindParameter('offset', 'integer')} LIMIT ${bindParameter('limit', 'integer')}
  ) AS ranked`;
}

/** The last word may be unfinished. */
function matchWords(text: string): string {
  return matchAll(
    listRequiredWords(text).map((word, index, words) =>
      index === words.length - 1 ? matchPrefix(word) : quoteToken(word),
    ),
  );
}

export function createRankingParameters({
  phrases,
  filters = {},
  offset = 0,
  pageSize,
}: RankingRequest): Record<string, unknown> {
  const interpretations = phrases.flatMap((phrase, index) =>
    listInterpretations(phrase, index === 0 ? 1 : CORRECTION_WEIGHT),
  );
  const createQuery = (matchText: (text: string) => string): string =>
    matchAny(
      interpretations.map(({text, year}) =>
        matchAll([matchText(text), ...toFilterTokens({year}).map(quoteToken)]),
      ),
    );
  const nameQuery = createQuery(text => quoteToken(toNameToken(text)));
  const filterTerms = toFilterTerms(filters);
  const patterns = interpretations
    .flatMap(({text, weight}) => listNamePatterns(text, weight))
    .sort((first, second) => second.weight - first.weight);
  const windowSize = pageSize * PAGES_PER_WINDOW;
  return {
    nameQuery: matchAll([nameQuery, ...filterTerms]),
    wordQuery: matchAll([
      createQuery(matchWords),
      `!${nameQuery}`,
      ...filterTerms,
    ]),
    patterns: patterns.map(pattern => pattern.text),
    weights: patterns.map(pattern => pattern.weight),
    windowSize,
    offset,
    // One more row shows whether another page follows.
    candidateLimit: (Math.floor(offset / windowSize) + 1) * windowSize + 1,
    limit: pageSize + 1,
  };
}
