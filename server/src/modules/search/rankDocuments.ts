import {sql, type SQL} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import type {DocumentTable} from '../../db/schema/search.js';
import {listInterpretations} from './listInterpretations.js';
import {listNamePatterns} from './listNamePatterns.js';
import type {SearchFilters} from './schemas.js';
import {
  bindParameter,
  selectDocuments,
  selectWholeNameDocuments,
} from './selectDocuments.js';
import {listRequiredWords} from './stopWords.js';
import {
  MAX_STORED_PREFIX_LENGTH,
  quoteToken,
  toFilterTokens,
  toNameToken,
} from './tokens.js';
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

export const RANKING_ORDER = sql`ranked.window_index, ranked.score DESC, ranked.id`;

/** The subquery `ranked (id, fame)`, sorted by `RANKING_ORDER`. `createRankingParameters` fills its placeholders. */
export function rankDocuments(table: DocumentTable): SQL {
  const candidateLimit = bindParameter('candidateLimit', 'integer');
  const nameMatches = selectWholeNameDocuments(table, {
    query: bindParameter('nameQuery', 'tsquery'),
    limit: candidateLimit,
  });
  const wordMatches = selectDocuments(table, {
    query: bindParameter('wordQuery', 'tsquery'),
    relaxedQuery: bindParameter('relaxedWordQuery', 'tsquery'),
    limit: candidateLimit,
  });
  return sql`(
    WITH candidates AS (
      ${nameMatches} UNION ALL ${wordMatches} LIMIT ${candidateLimit}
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
    SELECT * FROM scores AS ranked ORDER BY ${RANKING_ORDER}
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

/** Expanding a long prefix reads all of its matches, which is wasteful when other words narrow the search. */
function matchRelaxedWords(text: string): string {
  const words = listRequiredWords(text);
  const lastWord = words.pop() ?? '';
  const prefix =
    words.length > 0 ? lastWord.slice(0, MAX_STORED_PREFIX_LENGTH) : lastWord;
  return matchAll([...words.map(quoteToken), matchPrefix(prefix)]);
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
    relaxedWordQuery: matchAll([
      createQuery(matchRelaxedWords),
      // Most titles are movies, so that token's posting list costs more than it excludes.
      ...toFilterTerms(
        filters.type === 'movie' ? omit(filters, ['type']) : filters,
      ),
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
