import {and, eq} from 'drizzle-orm';
import {invariant} from 'es-toolkit';
import {notifications} from '../../src/db/schema/notifications.js';
import {watchlistItems} from '../../src/db/schema/watchlist.js';
import type {PlayerContext} from '../../src/modules/progress/getProgress.js';
import {recordTrophyEvents} from '../../src/modules/trophies/recordTrophyEvents.js';
import {enqueueAlerts} from '../../src/modules/watchlist/enqueueAlerts.js';
import {
  evaluateItem,
  getAlertWindow,
} from '../../src/modules/watchlist/evaluateItem.js';
import {saveWatchlistItems} from '../../src/modules/watchlist/saveWatchlistItems.js';
import {storeWatchlistEdits} from '../../src/modules/watchlist/storeWatchlistEdits.js';
import {backdateContext, getPastTime} from './historyTimes.js';

const DAYS_BETWEEN_ADDITIONS = 4;
const ARRIVED_TODAY_TITLE_ID = 'series:94796';
const PAST_ARRIVALS = [
  {titleId: 'movie:1064213', daysAgo: 16},
  {titleId: 'movie:693134', daysAgo: 9},
  {titleId: 'movie:1220564', daysAgo: 3},
];
const STREAMING_TITLE_IDS = [
  'series:87108',
  'series:100088',
  'movie:265195',
  'movie:11216',
  'movie:377273',
  'series:136315',
  'movie:915935',
  'movie:446159',
  'series:136283',
  'movie:872585',
  'movie:157336',
];
const RENT_ONLY_TITLE_ID = 'movie:244786';
/** The sample catalog releases these in 21 and in 7 days. */
const UPCOMING_TITLE_IDS = ['movie:99000008', 'movie:99000007'];

/** Oldest first. */
const LISTED_TITLE_IDS = [
  ...PAST_ARRIVALS.map(arrival => arrival.titleId),
  RENT_ONLY_TITLE_ID,
  ...STREAMING_TITLE_IDS,
  ARRIVED_TODAY_TITLE_ID,
  ...UPCOMING_TITLE_IDS,
];

/** Evaluates a streaming title as if it had been waiting until `now`. */
async function simulateArrival(
  {database, userId, now}: PlayerContext,
  titleId: string,
): Promise<void> {
  const [item] = await database
    .select()
    .from(watchlistItems)
    .where(
      and(
        eq(watchlistItems.userId, userId),
        eq(watchlistItems.titleId, titleId),
      ),
    );
  invariant(item, `titleId ${titleId} is not in the demo watchlist`);
  const evaluation = evaluateItem(
    {...item, state: 'waiting', notifiedProviderIds: []},
    item,
    getAlertWindow(now),
  );
  await saveWatchlistItems(database, [evaluation.item]);
  await enqueueAlerts(database, now, [evaluation]);
}

export async function seedDemoWatchlist(context: PlayerContext): Promise<void> {
  const {database, userId, now} = context;
  const edits = LISTED_TITLE_IDS.map((titleId, index) => ({
    titleId,
    deleted: false,
    updatedAt: getPastTime(
      now,
      (LISTED_TITLE_IDS.length - index) * DAYS_BETWEEN_ADDITIONS,
    ),
  }));
  await storeWatchlistEdits(database, context, edits);
  for (const {titleId, updatedAt} of edits) {
    await recordTrophyEvents(database, {userId, now: updatedAt}, [
      {type: 'titleListed', titleId},
    ]);
  }
  for (const {titleId, daysAgo} of PAST_ARRIVALS) {
    await simulateArrival(backdateContext(context, daysAgo), titleId);
  }
  await database
    .update(notifications)
    .set({isRead: true})
    .where(eq(notifications.userId, userId));
  await simulateArrival(context, ARRIVED_TODAY_TITLE_ID);
}
