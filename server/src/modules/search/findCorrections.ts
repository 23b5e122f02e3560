import {sql} from 'drizzle-orm';
import {compact, mapValues, orderBy, sumBy, uniq} from 'es-toolkit';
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

interface CorrectionRequest {
  phrase: string;
  filters?: SearchFilters;
  minFame?: number;
}

const STATEMENTS = mapValues(
  {titles: titleDocuments, people: personDocuments},
  (table, subject) =>
    memoizePerDatabase(database =>
      database
        .select({fame: sql<number>`fame`, names: sql<string>`names`})
        .from(
          sql`${selectDocuments(table, bindParameter('typoQuery', 'tsquery'), bindParameter('limit', 'integer'))} AS candidates`,
        )
        .prepare(`find_similar_${subject}`),
    ),
);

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
  subject: keyof typeof STATEMENTS,
  {phrase, filters = {}, minFame = 0}: CorrectionRequest,
): Promise<string[]> {
  const {text, year} = splitTrailingYear(phrase);
  const words = listRequiredWords(text);
  if (words.flatMap(toTypoTokens).length === 0) {
    return [];
  }
  const candidates = await STATEMENTS[subject](database).execute({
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
    .filter(({fame}) => fame >= minFame)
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
