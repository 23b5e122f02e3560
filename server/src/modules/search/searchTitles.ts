import {z} from 'zod';
import type {Database} from '../../db/database.js';
import type {Locale} from '../../i18n/locale.js';
import {toTitleSummary} from '../catalog/titleSummary.js';
import {decodeCursor, encodeCursor} from './cursor.js';
import {filterIndex, type FilteredIndex} from './matching/filterIndex.js';
import {
  findCorrections,
  MAX_CORRECTION_COUNT,
} from './matching/findCorrections.js';
import {rankDocuments, type RankedPage} from './matching/rankDocuments.js';
import {getSearchIndex} from './memory-index/searchIndex.js';
import {normalizeName} from './normalizeName.js';
import {PAGE_SIZE, type SearchFilters, type TitlePage} from './schemas.js';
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

interface TitleSearch {
  phrase: string;
  filters: SearchFilters;
  cursor?: string;
}

interface CorrectedPage extends RankedPage {
  corrections?: string[];
}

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

function rankFirstPage(index: FilteredIndex, phrase: string): CorrectedPage {
  const page = rankDocuments(index, {phrases: [phrase]}, PAGE_SIZE);
  if (isSpelledCorrectly(index, phrase, page.positions)) {
    return page;
  }
  const minFame = page.positions.length > 0 ? KNOWN_TITLE_MIN_FAME : 0;
  const corrections = findCorrections(index, phrase, minFame);
  if (corrections.length === 0) {
    return page;
  }
  const phrases = [phrase, ...corrections];
  return {corrections, ...rankDocuments(index, {phrases}, PAGE_SIZE)};
}

/** Returns one page of the titles that match the normalized `phrase` or, failing that, its corrections. */
export function searchTitles(
  database: Database,
  locale: Locale,
  {phrase, filters, cursor}: TitleSearch,
): {page: TitlePage; corrections: string[]} {
  const index = filterIndex(getSearchIndex(database).titles, filters);
  const {
    positions,
    nextPage,
    corrections = [],
  }: CorrectedPage = cursor
    ? rankDocuments(index, decodeCursor(cursor, cursorSchema), PAGE_SIZE)
    : rankFirstPage(index, phrase);
  const items = positions.map(position =>
    toTitleSummary(index.getSummary(position), locale),
  );
  return {
    page: {items, nextCursor: nextPage && encodeCursor(nextPage)},
    corrections,
  };
}
