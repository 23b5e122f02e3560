import {sql} from 'drizzle-orm';
import {upsertRows} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {
  watchlistItems,
  watchlistRevisions,
  type WatchlistItemRow,
} from '../../db/schema/watchlist.js';

export type UnsavedWatchlistItem = Omit<WatchlistItemRow, 'revision'>;

/**
 * Stores `items` under a new revision. The transaction must already hold the
 * lock of every item's user: that makes a user's revisions commit in ascending
 * order, so that no pull skips one.
 */
export async function saveWatchlistItems(
  transaction: Queryable,
  items: UnsavedWatchlistItem[],
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  const {rows} = await transaction.execute(
    sql`select nextval(${watchlistRevisions.seqName}) as revision`,
  );
  const revision = Number(rows[0]?.revision);
  await upsertRows(
    transaction,
    watchlistItems,
    [watchlistItems.userId, watchlistItems.titleId],
    items.map(item => ({...item, revision})),
  );
}
