import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import {alias, type PgColumn} from 'drizzle-orm/pg-core';
import {titles} from '../../db/schema/catalog.js';
import {ratings} from '../../db/schema/library.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {toPage} from '../../http/paging.js';
import {titleSummaryColumns, toTitleSummary} from '../catalog/titleSummary.js';
import {LIBRARY_SOURCES} from './librarySources.js';
import type {LibraryList, LibraryPage} from './schemas.js';
import {toRating} from './toRating.js';

const PAGE_SIZE = 30;

const ownRatings = alias(ratings, 'own_ratings');

/** A cursor is the last row's time in milliseconds and its title id, joined by `_`. */
function matchRowsAfterCursor(
  listedAt: PgColumn,
  titleId: PgColumn,
  cursor: string,
): SQL {
  const [timeMs, lastTitleId] = cursor.split('_');
  return sql`(${listedAt}, ${titleId}) < (${new Date(Number(timeMs))}, ${lastTitleId})`;
}

export async function listLibraryTitles(
  {database, userId, locale}: RequestContext,
  list: LibraryList,
  cursor?: string,
): Promise<LibraryPage> {
  const {table, isListed, listedAt} = LIBRARY_SOURCES[list];
  const rows = await database
    .select({
      listedAt,
      title: titleSummaryColumns,
      // Drizzle reads a left join as absent when its first column is null.
      rating: {
        updatedAt: ownRatings.updatedAt,
        stars: ownRatings.stars,
        review: ownRatings.review,
      },
    })
    .from(table)
    .innerJoin(titles, eq(titles.id, table.titleId))
    .leftJoin(
      ownRatings,
      and(eq(ownRatings.userId, userId), eq(ownRatings.titleId, table.titleId)),
    )
    .where(
      and(
        eq(table.userId, userId),
        isListed,
        cursor
          ? matchRowsAfterCursor(listedAt, table.titleId, cursor)
          : undefined,
      ),
    )
    .orderBy(desc(listedAt), desc(table.titleId))
    .limit(PAGE_SIZE + 1);
  const {items, nextCursor} = toPage(
    rows,
    PAGE_SIZE,
    row => `${Number(row.listedAt)}_${row.title.id}`,
  );
  return {
    items: items.map(row => ({
      title: toTitleSummary(row.title, locale),
      rating: toRating(row.rating),
    })),
    nextCursor,
  };
}
