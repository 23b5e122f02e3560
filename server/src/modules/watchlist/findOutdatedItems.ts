import {and, not, sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {
  watchlistItems,
  type WatchlistItemRow,
} from '../../db/schema/watchlist.js';
import {getAlertWindow} from './evaluateItem.js';
import {buildAvailabilitySql} from './getTitleAvailability.js';

export type ItemKey = Pick<WatchlistItemRow, 'userId' | 'titleId'>;

/**
 * Returns the next keys after `previousKey`, in key order, and takes no lock.
 * The condition must match every item that `evaluateItem` would change.
 */
export function findOutdatedItems(
  queryable: Queryable,
  now: Date,
  {previousKey, limit}: {previousKey: ItemKey | undefined; limit: number},
): Promise<ItemKey[]> {
  const {
    userId,
    titleId,
    state,
    providersFlatrate,
    hasRentOrBuy,
    releaseDateBR,
  } = watchlistItems;
  const {today, endDate} = getAlertWindow(now);
  const hasChanged = sql`(${state}, ${providersFlatrate}, ${hasRentOrBuy}, ${releaseDateBR}) IS DISTINCT FROM
    (availability.state, availability.providers_flatrate, availability.has_rent_or_buy, availability.release_date_br)`;
  const hasNewService = sql`NOT availability.providers_flatrate <@ ${watchlistItems.notifiedProviderIds}`;
  const isReleaseNear = sql`${releaseDateBR} BETWEEN ${today} AND ${endDate}`;
  const wasPostponed = sql`${releaseDateBR} > ${endDate} AND ${watchlistItems.releaseAlertsSent} <> '{}'`;
  return queryable
    .select({userId, titleId})
    .from(watchlistItems)
    .crossJoinLateral(buildAvailabilitySql(titleId))
    .where(
      and(
        not(watchlistItems.deleted),
        previousKey &&
          sql`(${userId}, ${titleId}) > (${previousKey.userId}, ${previousKey.titleId})`,
        sql`(${hasChanged} OR ${hasNewService} OR ${isReleaseNear} OR (${wasPostponed}))`,
      ),
    )
    .orderBy(userId, titleId)
    .limit(limit);
}
