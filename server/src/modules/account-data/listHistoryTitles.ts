import {and, asc, eq, inArray, isNotNull, not, or, sql} from 'drizzle-orm';
import {union} from 'drizzle-orm/pg-core';
import {titles} from '../../db/schema/catalog.js';
import {interactions, ratings} from '../../db/schema/library.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import type {RequestContext} from '../../http/defineRoute.js';
import type {BACKUP_COLUMNS} from '../history-import/parsing/backupFormat.js';

type HistoryTitle = Record<
  keyof typeof BACKUP_COLUMNS,
  string | number | Date | null
>;

/** Returns one row for each title that the user has listed, watched, favorited or rated. */
export function listHistoryTitles({
  database,
  userId,
  locale,
}: RequestContext): Promise<HistoryTitle[]> {
  const isListed = and(
    eq(watchlistItems.userId, userId),
    not(watchlistItems.deleted),
  );
  const isMarked = and(
    eq(interactions.userId, userId),
    or(interactions.watched, interactions.favorite),
  );
  const isRated = and(eq(ratings.userId, userId), isNotNull(ratings.stars));
  const titleIds = union(
    database
      .select({id: watchlistItems.titleId})
      .from(watchlistItems)
      .where(isListed),
    database
      .select({id: interactions.titleId})
      .from(interactions)
      .where(isMarked),
    database.select({id: ratings.titleId}).from(ratings).where(isRated),
  );
  const {watched, watchedUpdatedAt, favorite, favoriteUpdatedAt} = interactions;
  return database
    .select({
      titleId: titles.id,
      imdbId: titles.imdbId,
      name: sql<string>`${titles.name} ->> ${locale}`,
      year: titles.year,
      listedAt: watchlistItems.addedAt,
      watchedAt: sql`CASE WHEN ${watched} THEN ${watchedUpdatedAt} END`.mapWith(
        watchedUpdatedAt,
      ),
      favoritedAt:
        sql`CASE WHEN ${favorite} THEN ${favoriteUpdatedAt} END`.mapWith(
          favoriteUpdatedAt,
        ),
      stars: ratings.stars,
      firstRatedAt: ratings.createdAt,
      ratedAt: ratings.updatedAt,
      review: ratings.review,
    })
    .from(titles)
    .leftJoin(
      watchlistItems,
      and(eq(watchlistItems.titleId, titles.id), isListed),
    )
    .leftJoin(interactions, and(eq(interactions.titleId, titles.id), isMarked))
    .leftJoin(ratings, and(eq(ratings.titleId, titles.id), isRated))
    .where(inArray(titles.id, titleIds))
    .orderBy(row => [row.name, row.titleId].map(asc));
}
