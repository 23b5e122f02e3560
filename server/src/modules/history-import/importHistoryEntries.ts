import {count} from 'drizzle-orm';
import {uniqBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {equalsAnyPlaceholder} from '../../db/equalsAnyPlaceholder.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {titles} from '../../db/schema/catalog.js';
import {ApiError} from '../../http/apiError.js';
import {NOT_FOUND} from '../../http/commonErrors.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import {storeInteractionEdits} from '../ratings/storeInteractionEdits.js';
import {storeRatingEdits} from '../ratings/storeRatingEdits.js';
import {storeWatchlistEdits} from '../watchlist/storeWatchlistEdits.js';
import {backdateRemovals} from './backdateRemovals.js';
import {planImport} from './planImport.js';
import type {HistoryCounts, HistoryEntry} from './schemas.js';

const getTitleCountQuery = memoizePerDatabase(database =>
  database
    .select({titleCount: count()})
    .from(titles)
    .where(equalsAnyPlaceholder(titles.id, 'titleIds'))
    .prepare('count_titles_by_id'),
);

async function checkTitlesExist(
  database: Queryable,
  entries: HistoryEntry[],
): Promise<void> {
  const titleIds = entries.map(entry => entry.titleId);
  const [row] = await getTitleCountQuery(database).execute({titleIds});
  const titleCount = row?.titleCount ?? 0;
  if (titleCount < titleIds.length) {
    throw new ApiError(
      NOT_FOUND,
      `entries has ${titleIds.length - titleCount} unknown titleId values`,
    );
  }
}

async function storeEntries(
  transaction: Queryable,
  context: RequestContext,
  entries: HistoryEntry[],
): Promise<void> {
  const {userId, now} = context;
  // A future date would outrank the user's next edits.
  const toEditTime = (time: string): Date =>
    new Date(Math.min(Date.parse(time), now.getTime()));
  const listEdits = (
    field: 'listedAt' | 'watchedAt' | 'favoritedAt',
  ): {titleId: string; updatedAt: Date}[] =>
    entries.flatMap(({titleId, activity: {[field]: time}}) =>
      time ? {titleId, updatedAt: toEditTime(time)} : [],
    );

  await storeWatchlistEdits(
    transaction,
    context,
    listEdits('listedAt').map(edit => ({...edit, deleted: false})),
  );
  await storeInteractionEdits(transaction, userId, [
    ...listEdits('watchedAt').map(edit => ({...edit, watched: true})),
    ...listEdits('favoritedAt').map(edit => ({...edit, favorite: true})),
  ]);
  const ratings = entries.flatMap(({titleId, activity: {rating}}) =>
    rating
      ? {
          titleId,
          stars: rating.stars,
          review: rating.review || null,
          createdAt: toEditTime(rating.createdAt),
          updatedAt: toEditTime(rating.updatedAt),
        }
      : [],
  );
  // The first edit of a rating sets its `createdAt`.
  await storeRatingEdits(
    transaction,
    userId,
    ratings.map(rating => ({...rating, updatedAt: rating.createdAt})),
  );
  await storeRatingEdits(
    transaction,
    userId,
    ratings.filter(rating => rating.updatedAt > rating.createdAt),
  );
}

/** Adds one batch with no XP, trophy or alert. Repeating it changes nothing. */
export async function importHistoryEntries(
  context: RequestContext,
  batch: HistoryEntry[],
): Promise<HistoryCounts> {
  const {database, userId} = context;
  const uniqueEntries = uniqBy(batch, entry => entry.titleId);
  await checkTitlesExist(database, uniqueEntries);
  return runUserTransaction(context, async transaction => {
    const {entries, counts} = await planImport(
      transaction,
      userId,
      uniqueEntries,
    );
    await backdateRemovals(
      transaction,
      userId,
      entries.filter(entry => entry.activity.isBackup),
    );
    await storeEntries(transaction, context, entries);
    return counts;
  });
}
