import {sql} from 'drizzle-orm';
import {compact, mapValues, orderBy, snakeCase, sumBy, uniq} from 'es-toolkit';
import type {Database} from '../../db/database.js';
import {personDocuments, titleDocuments} from '../../db/schema/search.js';
import {createWordCorrector} from './createWordCorrector.js';
import {listNamePatterns} from './listNamePatterns.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {BASE_FAME} from './rankDocuments.js';
import type {SearchFilters} from './schemas.js';
import {bindParameter, selectDocuments} from './selectDocuments.js';
import {splitTrailingYear} from './splitTrailingYear.js';
import {listRequiredWords} from './stopWords.js';
import {quoteToken, toTypoTokens} from './tokens.js';
import {matchAll, matchAny, matchPrefix, toFilterTerms} from './tsquery.js';

const CANDIDATE_LIMIT = 40;
export const MAX_CORRECTION_COUNT = 3;
const WEIGHT_PER_TYPO = 0.01;
/** A query whose few matches are all below this fame may be a typo for a title above it. */
export const KNOWN_TITLE_MIN_FAME = 100;

const SOURCES = {
  titles: {table: titleDocuments, minFame: 0},
  knownTitles: {table: titleDocuments, minFame: KNOWN_TITLE_MIN_FAME},
  people: {table: personDocuments, minFame: 0},
};

interface CorrectionRequest {
  phrase: string;
  filters?: SearchFilters;
}

const STATEMENTS = mapValues(SOURCES, ({table, minFame}, source) => {
  const candidates = selectDocuments(table, {
    query: bindParameter('typoQuery', 'tsquery'),
    limit: bindParameter('limit', 'integer'),
    minFame,
  });
  return memoizePerDatabase(database =>
    database
      .select({fame: sql<number>`fame`, names: sql<string>`names`})
      .from(sql`${candidates} AS candidates`)
      .prepare(`find_similar_${snakeCase(source)}`),
  );
});

/** A word too short for typo tokens must keep its first letter, as in "pit" for "pitt". */
function matchSimilarWords(word: string): string {
  const tokens = toTypoTokens(word);
  return tokens.length > 0
    ? matchAny(tokens.map(quoteToken))
    : matchPrefix(word.slice(0, 1));
}

/** Returns the phrases that `phrase` is most likely a misspelling of, taken from similar names. */
export async function findCorrections(
  database: Database,
  source: keyof typeof SOURCES,
  {phrase, filters = {}}: CorrectionRequest,
): Promise<string[]> {
  const {text, year} = splitTrailingYear(phrase);
  const words = listRequiredWords(text);
  if (words.flatMap(toTypoTokens).length === 0) {
    return [];
  }
  const candidates = await STATEMENTS[source](database).execute({
    typoQuery: matchAll([
      ...words.map(matchSimilarWords),
      ...toFilterTerms(filters),
    ]),
    limit: CANDIDATE_LIMIT,
  });

  const correctors = words.map((word, index) =>
    createWordCorrector(word, index === words.length - 1),
  );
  const corrections = candidates
    .filter(({fame}) => fame >= SOURCES[source].minFame)
    .flatMap(({fame, names}) => {
      const nameWords = names.split(' ');
      const correctedWords = correctors.map(correctWord =>
        correctWord(nameWords),
      );
      const typoCount = sumBy(correctedWords, word => word.typoCount);
      if (typoCount === 0 || typoCount === Infinity) {
        return [];
      }
      const correctedText = text.replace(
        /\S+/g,
        word => correctedWords[words.indexOf(word)]?.word ?? word,
      );
      const pattern = listNamePatterns(
        correctedText,
        WEIGHT_PER_TYPO ** typoCount,
      ).find(pattern => names.includes(pattern.text));
      return {
        phrase: compact([correctedText, year]).join(' '),
        score: (fame + BASE_FAME) * (pattern?.weight ?? 0),
      };
    });
  return uniq(
    orderBy(corrections, ['score'], ['desc']).map(
      correction => correction.phrase,
    ),
  ).slice(0, MAX_CORRECTION_COUNT);
}
