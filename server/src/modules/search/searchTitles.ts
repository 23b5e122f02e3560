import {z} from 'zod';
import type {Database} from '../../db/database.js';
import type {Locale} from '../../i18n/locale.js';
import {toTitleSummary} from '../catalog/titleSummary.js';
import {browseTitles} from './browseTitles.js';
import {decodeCursor, encodeCursor} from './cursor.js';
import {filterIndex, type FilteredIndex} from './matching/filterIndex.js';
import {
  findCorrections,
  MAX_CORRECTION_COUNT,
} from './matching/findCorrections.js';
import {rankDocuments, type RankedPage} from './matching/rankDocuments.js';
import {getSearchIndex} from './memory-index/searchIndex.js';
import {normalizeName} from './normalizeName.js';
import {PAGE_SIZE, type SearchRequest, type TitlePage} from './schemas.js';
import {listRequiredWords} from './stopWords.js';

const CONFIDENT_MATCH_COUNT = 4;
/** A query with this many words is unlikely to match a title through a typo. */
const CONFIDENT_WORD_COUNT = 3;
/** A query whose few matches are all below this fame may be a typo for a title above it. */
const KNOWN_TITLE_MIN_FAME = 100;

const cursorSchema = z.object({
  phrases: z
    .array(z.string().overwrite(normalizeName).min(1))
    .min(1)
    .max(MAX_CORRECTION_COUNT + 1),
  minPosition: z.int().min(0),
  offset: z.int().min(0),
});

function isSpelledCorrectly(
  index: FilteredIndex,
  phrase: string,
  matches: number[],
): boolean {
  return (
    matches.length >= CONFIDENT_MATCH_COUNT ||
    matches.some(
      position => index.getDocument(position).fame >= KNOWN_TITLE_MIN_FAME,
    ) ||
    (matches.length > 0 &&
      listRequiredWords(phrase).length >= CONFIDENT_WORD_COUNT)
  );
}

function rankFirstPage(index: FilteredIndex, phrase: string): RankedPage {
  const page = rankDocuments(index, {phrases: [phrase]}, PAGE_SIZE);
  if (isSpelledCorrectly(index, phrase, page.positions)) {
    return page;
  }
  const minFame = page.positions.length > 0 ? KNOWN_TITLE_MIN_FAME : 0;
  const corrections = findCorrections(index, phrase, minFame);
  return corrections.length === 0
    ? page
    : rankDocuments(index, {phrases: [phrase, ...corrections]}, PAGE_SIZE);
}

/** Returns one page of the titles that match `query`, or of all titles when it is empty. */
export async function searchTitles(
  database: Database,
  locale: Locale,
  {query, sort, cursor, ...filters}: SearchRequest,
): Promise<TitlePage> {
  if (!query) {
    return browseTitles(database, locale, {sort, cursor, ...filters});
  }
  const phrase = normalizeName(query);
  if (!phrase) {
    return {items: [], nextCursor: null};
  }
  const index = filterIndex(getSearchIndex(database).titles, filters);
  const {positions, nextPage} = cursor
    ? rankDocuments(index, decodeCursor(cursor, cursorSchema), PAGE_SIZE)
    : rankFirstPage(index, phrase);
  return {
    items: positions.map(position =>
      toTitleSummary(index.getSummary(position), locale),
    ),
    nextCursor: nextPage && encodeCursor(nextPage),
  };
}
