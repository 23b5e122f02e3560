import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../db/database.js';
import {titles} from '../../db/schema/catalog.js';
import {titleDocuments} from '../../db/schema/search.js';
import type {Locale} from '../../i18n/locale.js';
import {titleSummaryColumns, toTitleSummary} from '../catalog/titleSummary.js';
import {browseTitles} from './browseTitles.js';
import {decodeCursor, encodeCursor} from './cursor.js';
import {
  findCorrections,
  KNOWN_TITLE_MIN_FAME,
  MAX_CORRECTION_COUNT,
} from './findCorrections.js';
import {normalizeName} from './normalizeName.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {
  createRankingParameters,
  rankDocuments,
  RANKING_ORDER,
} from './rankDocuments.js';
import {
  PAGE_SIZE,
  type SearchFilters,
  type SearchRequest,
  type TitlePage,
} from './schemas.js';
import {listRequiredWords} from './stopWords.js';

const CONFIDENT_MATCH_COUNT = 4;
/** A query with this many words is unlikely to match a title through a typo. */
const CONFIDENT_WORD_COUNT = 3;

const cursorSchema = z.object({
  phrases: z
    .array(z.string().overwrite(normalizeName).min(1))
    .min(1)
    .max(MAX_CORRECTION_COUNT + 1),
  offset: z.int().min(0).max(10_000_000).multipleOf(PAGE_SIZE),
});

const getStatement = memoizePerDatabase(database =>
  database
    .select({title: titleSummaryColumns, fame: sql<number>`ranked.fame`})
    .from(rankDocuments(titleDocuments))
    .innerJoin(titles, eq(titles.id, sql`ranked.id`))
    .orderBy(RANKING_ORDER)
    .prepare('search_titles'),
);

async function findPage(
  database: Database,
  locale: Locale,
  filters: SearchFilters,
  {phrases, offset}: z.infer<typeof cursorSchema>,
): Promise<{page: TitlePage; isConfident: boolean}> {
  const rows = await getStatement(database).execute(
    createRankingParameters({phrases, filters, offset, pageSize: PAGE_SIZE}),
  );
  const hasNextPage = rows.length > PAGE_SIZE;
  return {
    page: {
      items: rows
        .slice(0, PAGE_SIZE)
        .map(row => toTitleSummary(row.title, locale)),
      nextCursor: hasNextPage
        ? encodeCursor({phrases, offset: offset + PAGE_SIZE})
        : null,
    },
    isConfident:
      rows.length >= CONFIDENT_MATCH_COUNT ||
      rows.some(row => row.fame >= KNOWN_TITLE_MIN_FAME),
  };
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
  const position = cursor
    ? decodeCursor(cursor, cursorSchema)
    : {phrases: [phrase], offset: 0};
  const {page, isConfident} = await findPage(
    database,
    locale,
    filters,
    position,
  );
  const hasMatches = page.items.length > 0;
  const isLongQuery = listRequiredWords(phrase).length >= CONFIDENT_WORD_COUNT;
  if (cursor || isConfident || (hasMatches && isLongQuery)) {
    return page;
  }
  const corrections = await findCorrections(
    database,
    hasMatches ? 'knownTitles' : 'titles',
    {phrase, filters},
  );
  if (corrections.length === 0) {
    return page;
  }
  const corrected = await findPage(database, locale, filters, {
    phrases: [phrase, ...corrections],
    offset: 0,
  });
  return corrected.page;
}
