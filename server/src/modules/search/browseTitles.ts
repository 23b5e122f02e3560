import {
  and,
  arrayOverlaps,
  asc,
  desc,
  eq,
  gt,
  gte,
  lt,
  type SQL,
} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {z} from 'zod';
import type {Queryable} from '../../db/database.js';
import {titles} from '../../db/schema/catalog.js';
import {browseEntries} from '../../db/schema/search.js';
import {userTextSchema} from '../../http/commonSchemas.js';
import type {Locale} from '../../i18n/locale.js';
import {titleSummaryColumns, toTitleSummary} from '../catalog/titleSummary.js';
import {decodeCursor, encodeCursor} from './cursor.js';
import {
  PAGE_SIZE,
  type SearchFilters,
  type SearchRequest,
  type TitlePage,
} from './schemas.js';
import {toFilterTokenGroups} from './filterTokens.js';

const cursorSchema = z.object({lastKey: userTextSchema});

function filterByTokens(filters: SearchFilters): SQL | undefined {
  return and(
    ...toFilterTokenGroups(filters).map(tokens =>
      arrayOverlaps(browseEntries.filterTokens, tokens),
    ),
  );
}

/** A range lets the scan of a date index start at the period instead of reading up to it. */
function filterByDateRange(
  dateKey: PgColumn,
  {year, decade, ...otherFilters}: SearchFilters,
): SQL | undefined {
  const filterByYears = (
    firstYear: number | undefined,
    yearCount: number,
  ): SQL | undefined =>
    firstYear
      ? and(
          gte(dateKey, String(firstYear)),
          lt(dateKey, String(firstYear + yearCount)),
        )
      : undefined;
  return and(
    filterByYears(year, 1),
    filterByYears(decade, 10),
    filterByTokens(otherFilters),
  );
}

export async function browseTitles(
  database: Queryable,
  locale: Locale,
  {sort = 'popularity', cursor, ...filters}: Omit<SearchRequest, 'query'>,
): Promise<TitlePage> {
  const {key, isDescending, isDate} = {
    popularity: {key: browseEntries.fameKey, isDescending: true, isDate: false},
    newest: {key: browseEntries.newestKey, isDescending: true, isDate: true},
    oldest: {key: browseEntries.oldestKey, isDescending: false, isDate: true},
    name: {
      key: browseEntries[`${locale}NameKey`],
      isDescending: false,
      isDate: false,
    },
  }[sort];
  const [toOrder, isAfter] = isDescending ? [desc, lt] : [asc, gt];

  // Not prepared: the best index depends on how many titles the filters match.
  const page = database
    .select({id: browseEntries.id, key})
    .from(browseEntries)
    .where(
      and(
        isDate ? filterByDateRange(key, filters) : filterByTokens(filters),
        cursor
          ? isAfter(key, decodeCursor(cursor, cursorSchema).lastKey)
          : undefined,
      ),
    )
    .orderBy(toOrder(key))
    .limit(PAGE_SIZE + 1)
    .as('page');
  const rows = await database
    .select({title: titleSummaryColumns, key: page.key})
    .from(page)
    .innerJoin(titles, eq(titles.id, page.id))
    .orderBy(toOrder(page.key));
  return {
    items: rows
      .slice(0, PAGE_SIZE)
      .map(row => toTitleSummary(row.title, locale)),
    nextCursor:
      rows.length > PAGE_SIZE
        ? encodeCursor({lastKey: rows[PAGE_SIZE - 1]?.key})
        : null,
  };
}
