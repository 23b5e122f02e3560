import {and, not, sql} from 'drizzle-orm';
import {isEqual, uniq} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {
  watchlistItems,
  type WatchlistItemRow,
} from '../../db/schema/watchlist.js';
import type {JobContext} from '../../jobs/job.js';
import {enqueueAlerts} from './enqueueAlerts.js';
import {evaluateItem, getAlertWindow} from './evaluateItem.js';
import {findOutdatedItems, type ItemKey} from './findOutdatedItems.js';
import {getTitleAvailability, NO_AVAILABILITY} from './getTitleAvailability.js';
import {lockUsers} from './lockUsers.js';
import {recordCheckTime} from './recordCheckTime.js';
import {saveWatchlistItems} from './saveWatchlistItems.js';

/** Bounds the job's memory and the time for which it blocks a user's writes. */
export const BATCH_SIZE = 1000;

/** Reads under the users' locks, so that it sees what a concurrent run or edit has committed. */
async function lockItems(
  transaction: Queryable,
  keys: ItemKey[],
): Promise<WatchlistItemRow[]> {
  await lockUsers(transaction, uniq(keys.map(key => key.userId)));
  const isInKeys = sql`(${watchlistItems.userId}, ${watchlistItems.titleId}) IN (
    SELECT * FROM json_to_recordset(${JSON.stringify(keys)}) key("userId" uuid, "titleId" text))`;
  return transaction
    .select()
    .from(watchlistItems)
    .where(and(isInKeys, not(watchlistItems.deleted)));
}

async function updateItems(
  transaction: Queryable,
  now: Date,
  keys: ItemKey[],
): Promise<void> {
  const storedItems = await lockItems(transaction, keys);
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
    evaluations.map(({item}) => ({...item, lastCheckedAt: now})),
  );
  await enqueueAlerts(transaction, now, evaluations);
}

/**
 * Updates every listed item from the stored offers and enqueues the due alerts.
 * A batch's items and alerts commit together, so a rerun repeats none.
 */
export async function checkAvailability({
  database,
  clock,
}: Pick<JobContext, 'database' | 'clock'>): Promise<void> {
  const startTime = clock.getCurrentTime();
  let keys: ItemKey[] = [];
  do {
    const now = clock.getCurrentTime();
    keys = await findOutdatedItems(database, now, {
      previousKey: keys.at(-1),
      limit: BATCH_SIZE,
    });
    await database.transaction(transaction =>
      updateItems(transaction, now, keys),
    );
  } while (keys.length === BATCH_SIZE);
  await recordCheckTime(database, startTime);
}
