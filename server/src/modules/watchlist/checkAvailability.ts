import {and, not, sql, type SQL} from 'drizzle-orm';
import {isEqual, uniq} from 'es-toolkit';
import {equalsAny} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {users} from '../../db/schema/accounts.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import type {JobContext} from '../../jobs/job.js';
import {enqueueAlerts} from './enqueueAlerts.js';
import {evaluateItem, getAlertWindow} from './evaluateItem.js';
import {getTitleAvailability, NO_AVAILABILITY} from './getTitleAvailability.js';
import {saveWatchlistItems} from './saveWatchlistItems.js';

/** Bounds the job's memory and the time for which it blocks a user's writes. */
export const BATCH_SIZE = 1000;

const ITEM_KEY = sql`(${watchlistItems.userId}, ${watchlistItems.titleId})`;

interface ItemKey {
  userId: string;
  titleId: string;
}

function matchItemsAfter(key: ItemKey | undefined): SQL | undefined {
  return and(
    not(watchlistItems.deleted),
    key && sql`${ITEM_KEY} > (${key.userId}, ${key.titleId})`,
  );
}

async function checkItems(
  transaction: Queryable,
  now: Date,
  condition: SQL | undefined,
): Promise<void> {
  const storedItems = await transaction
    .update(watchlistItems)
    .set({lastCheckedAt: now})
    .where(condition)
    .returning();
  const availabilityByTitleId = await getTitleAvailability(
    transaction,
    uniq(storedItems.map(item => item.titleId)),
  );
  const alertWindow = getAlertWindow(now);
  const evaluations = storedItems.flatMap(stored => {
    const availability =
      availabilityByTitleId.get(stored.titleId) ?? NO_AVAILABILITY;
    const evaluation = evaluateItem(stored, availability, alertWindow);
    return isEqual(evaluation.item, stored) ? [] : evaluation;
  });
  await saveWatchlistItems(
    transaction,
    evaluations.map(({item}) => item),
  );
  await enqueueAlerts(transaction, now, evaluations);
}

/** Returns the batch's last key, or undefined when no item follows `previousKey`. */
async function checkBatch(
  transaction: Queryable,
  now: Date,
  previousKey: ItemKey | undefined,
): Promise<ItemKey | undefined> {
  const keys = await transaction
    .select({userId: watchlistItems.userId, titleId: watchlistItems.titleId})
    .from(watchlistItems)
    .where(matchItemsAfter(previousKey))
    .orderBy(watchlistItems.userId, watchlistItems.titleId)
    .limit(BATCH_SIZE);
  const lastKey = keys.at(-1);
  if (!lastKey) {
    return undefined;
  }
  // The items are read under their users' locks, so the batch sees what a
  // concurrent run or edit has committed. The lock order prevents deadlocks.
  const userIds = uniq(keys.map(key => key.userId));
  await transaction
    .select({id: users.id})
    .from(users)
    .where(equalsAny(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
  await checkItems(
    transaction,
    now,
    and(
      equalsAny(watchlistItems.userId, userIds),
      matchItemsAfter(previousKey),
      sql`${ITEM_KEY} <= (${lastKey.userId}, ${lastKey.titleId})`,
    ),
  );
  return lastKey;
}

/**
 * Updates every listed item from the stored offers and enqueues the due alerts.
 * A batch's items and alerts commit together, so a rerun repeats none.
 */
export async function checkAvailability({
  database,
  clock,
}: Pick<JobContext, 'database' | 'clock'>): Promise<void> {
  let lastKey: ItemKey | undefined;
  do {
    lastKey = await database.transaction(transaction =>
      checkBatch(transaction, clock.getCurrentTime(), lastKey),
    );
  } while (lastKey);
}
