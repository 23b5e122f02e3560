import {and, desc, eq, isNotNull, sql, type SQL} from 'drizzle-orm';
import {alias, type PgColumn} from 'drizzle-orm/pg-core';
import {titles} from '../../db/schema/catalog.js';
import {interactions, ratings} from '../../db/schema/library.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {titleSummaryColumns, toTitleSummary} from '../catalog/titleSummary.js';
import type {LibraryList, LibraryPage} from './schemas.js';
import {toRating} from './toRating.js';

const PAGE_SIZE = 30;

const LIST_SOURCES = {
  ratings: {
    table: ratings,
    isListed: isNotNull(ratings.stars),
    listedAt: ratings.updatedAt,
  },
  watched: {
    table: interactions,
    isListed: interactions.watched,
    listedAt: interactions.watchedUpdatedAt,
  },
  favorites: {
    table: interactions,
    isListed: interactions.favorite,
    listedAt: interactions.favoriteUpdatedAt,
  },
};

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
  const {table, isListed, listedAt} = LIST_SOURCES[list];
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
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(row => ({
      title: toTitleSummary(row.title, locale),
      rating: toRating(row.rating),
    })),
    nextCursor: lastRow
      ? `${Number(lastRow.listedAt)}_${lastRow.title.id}`
      : null,
  };
}
