import {and, gt, lte, not} from 'drizzle-orm';
import {uniq} from 'es-toolkit';
import {equalsAny} from '../../db/bulkQueries.js';
import type {Database, Queryable} from '../../db/database.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import {lockUsers} from './lockUsers.js';

/** Bounds the time for which a user's writes wait. A batch also includes the rest of its last user's items. */
export const BATCH_SIZE = 2000;

/** Returns the batch's last user id, or undefined when no item follows `previousUserId`. */
async function updateBatch(
  transaction: Queryable,
  checkedAt: Date,
  previousUserId: string | undefined,
): Promise<string | undefined> {
  const {userId, deleted, lastCheckedAt} = watchlistItems;
  const items = await transaction
    .select({userId})
    .from(watchlistItems)
    .where(previousUserId ? gt(userId, previousUserId) : undefined)
    .orderBy(userId)
    .limit(BATCH_SIZE);
  const userIds = uniq(items.map(item => item.userId));
  await lockUsers(transaction, userIds);
  await transaction
    .update(watchlistItems)
    .set({lastCheckedAt: checkedAt})
    .where(
      and(
        equalsAny(userId, userIds),
        not(deleted),
        lte(lastCheckedAt, checkedAt),
      ),
    );
  return userIds.at(-1);
}

/** Advances `lastCheckedAt` of every listed item to `checkedAt`. Revisions stay, so no device downloads anything. */
export async function recordCheckTime(
  database: Database,
  checkedAt: Date,
): Promise<void> {
  let lastUserId: string | undefined;
  do {
    lastUserId = await database.transaction(transaction =>
      updateBatch(transaction, checkedAt, lastUserId),
    );
  } while (lastUserId);
}
