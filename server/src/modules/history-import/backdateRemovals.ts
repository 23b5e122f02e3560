import {and, eq, isNull, not, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {equalsAny} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {interactions, ratings} from '../../db/schema/library.js';
import {watchlistItems} from '../../db/schema/watchlist.js';

const EPOCH = new Date(0);

/** Returns the condition for the user's rows that `edits` name. */
function matchEditedRows(
  table: {userId: PgColumn; titleId: PgColumn},
  userId: string,
  edits: {titleId: string}[],
): SQL | undefined {
  const titleIds = edits.map(edit => edit.titleId);
  return and(eq(table.userId, userId), equalsAny(table.titleId, titleIds));
}

/** The latest edit wins, so a backup restores its original dates only if the removals are older. */
export async function backdateRemovals(
  transaction: Queryable,
  userId: string,
  entries: {titleId: string}[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const matchesInteraction = matchEditedRows(interactions, userId, entries);
  await transaction
    .update(watchlistItems)
    .set({updatedAt: EPOCH})
    .where(
      and(
        matchEditedRows(watchlistItems, userId, entries),
        watchlistItems.deleted,
      ),
    );
  await transaction
    .update(interactions)
    .set({watchedUpdatedAt: EPOCH})
    .where(and(matchesInteraction, not(interactions.watched)));
  await transaction
    .update(interactions)
    .set({favoriteUpdatedAt: EPOCH})
    .where(and(matchesInteraction, not(interactions.favorite)));
  await transaction
    .update(ratings)
    .set({updatedAt: EPOCH})
    .where(
      and(matchEditedRows(ratings, userId, entries), isNull(ratings.stars)),
    );
}
