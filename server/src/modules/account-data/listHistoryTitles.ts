import {and, asc, eq, isNotNull, not, or, sql} from 'drizzle-orm';
import {keyBy, uniq} from 'es-toolkit';
import {equalsAny} from '../../db/bulkQueries.js';
import {titles} from '../../db/schema/catalog.js';
import {interactions, ratings} from '../../db/schema/library.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import type {RequestContext} from '../../http/defineRoute.js';
import type {BACKUP_COLUMNS} from '../history-import/parsing/backupFormat.js';

type HistoryTitle = Record<
  keyof typeof BACKUP_COLUMNS,
  string | number | Date | null
>;

/**
 * Returns one row for each title that the user has listed, watched, favorited or rated.
 * It uses no join: with the stale statistics that follow a large import, PostgreSQL plans a quadratic one.
 */
export async function listHistoryTitles({
  database,
  userId,
  locale,
}: RequestContext): Promise<HistoryTitle[]> {
  const itemRows = await database
    .select()
    .from(watchlistItems)
    .where(and(eq(watchlistItems.userId, userId), not(watchlistItems.deleted)));
  const interactionRows = await database
    .select()
    .from(interactions)
    .where(
      and(
        eq(interactions.userId, userId),
        or(interactions.watched, interactions.favorite),
      ),
    );
  const ratingRows = await database
    .select()
    .from(ratings)
    .where(and(eq(ratings.userId, userId), isNotNull(ratings.stars)));
  const titleIds = [...itemRows, ...interactionRows, ...ratingRows].map(
    row => row.titleId,
  );
  const titleRows = await database
    .select({
      titleId: titles.id,
      imdbId: titles.imdbId,
      name: sql<string>`${titles.name} ->> ${locale}`,
      year: titles.year,
    })
    .from(titles)
    .where(equalsAny(titles.id, uniq(titleIds)))
    .orderBy(row => [row.name, row.titleId].map(asc));

  const itemsByTitleId = keyBy(itemRows, row => row.titleId);
  const interactionsByTitleId = keyBy(interactionRows, row => row.titleId);
  const ratingsByTitleId = keyBy(ratingRows, row => row.titleId);
  return titleRows.map(title => {
    const interaction = interactionsByTitleId[title.titleId];
    const rating = ratingsByTitleId[title.titleId];
    return {
      ...title,
      listedAt: itemsByTitleId[title.titleId]?.addedAt ?? null,
      watchedAt: interaction?.watched ? interaction.watchedUpdatedAt : null,
      favoritedAt: interaction?.favorite ? interaction.favoriteUpdatedAt : null,
      stars: rating?.stars ?? null,
      firstRatedAt: rating?.createdAt ?? null,
      ratedAt: rating?.updatedAt ?? null,
      review: rating?.review ?? null,
    };
  });
}
