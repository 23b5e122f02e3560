import {z} from 'zod';
import type {Database} from '../../db/database.js';
import type {Locale} from '../../i18n/locale.js';
import {getTitleSummaries} from '../catalog/titleSummary.js';
import {browseTitles} from './browseTitles.js';
import {decodeCursor, encodeCursor} from './cursor.js';
import {filterIndex, type FilteredIndex} from './matching/filterIndex.js';
import {
  findCorrections,
  MAX_CORRECTION_COUNT,
} from './matching/findCorrections.js';
import {rankDocuments, type RankedPage} from './matching/rankDocuments.js';
import type {SearchDocument} from './memory-index/createDocumentStore.js';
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
  offset: z.int().min(0).max(10_000_000).multipleOf(PAGE_SIZE),
});

type PagePosition = z.infer<typeof cursorSchema>;
type RankedTitles = RankedPage<string> & PagePosition;

function rankPage(
  index: FilteredIndex<string>,
  position: PagePosition,
): RankedTitles {
  return {
    ...position,
    ...rankDocuments(index, {...position, pageSize: PAGE_SIZE}),
  };
}

function isSpelledCorrectly(
  phrase: string,
  matches: SearchDocument[],
): boolean {
  return (
    matches.length >= CONFIDENT_MATCH_COUNT ||
    matches.some(match => match.fame >= KNOWN_TITLE_MIN_FAME) ||
    (matches.length > 0 &&
      listRequiredWords(phrase).length >= CONFIDENT_WORD_COUNT)
  );
}

function rankFirstPage(
  index: FilteredIndex<string>,
  phrase: string,
): RankedTitles {
  const page = rankPage(index, {phrases: [phrase], offset: 0});
  if (isSpelledCorrectly(phrase, page.documents)) {
    return page;
  }
  const minFame = page.documents.length > 0 ? KNOWN_TITLE_MIN_FAME : 0;
  const corrections = findCorrections(index, phrase, minFame);
  return corrections.length === 0
    ? page
    : rankPage(index, {phrases: [phrase, ...corrections], offset: 0});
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
  const {documents, hasNextPage, phrases, offset} = cursor
    ? rankPage(index, decodeCursor(cursor, cursorSchema))
    : rankFirstPage(index, phrase);
  const titleIds = documents.map(document => document.id);
  return {
    items: await getTitleSummaries(database, titleIds, locale),
    nextCursor: hasNextPage
      ? encodeCursor({phrases, offset: offset + PAGE_SIZE})
      : null,
  };
}
