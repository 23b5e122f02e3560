import {keyBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {interactions, ratings} from '../../db/schema/library.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import type {EditVersion} from '../sync/editOrder.js';
import {matchEditedRows} from '../sync/matchEditedRows.js';
import type {HistoryList} from './schemas.js';

/** The user's latest edit of one title in each list; undefined when there was none. */
export type StoredVersions = Record<
  HistoryList | 'ratings',
  EditVersion | undefined
>;

function toVersion(
  updatedAt: Date | null | undefined,
  isPresent: boolean | undefined,
): EditVersion | undefined {
  return updatedAt ? {updatedAt, deleted: !isPresent} : undefined;
}

/** Returns each entry with the stored versions of its title. */
export async function attachStoredVersions<Entry extends {titleId: string}>(
  queryable: Queryable,
  userId: string,
  entries: Entry[],
): Promise<(Entry & {versions: StoredVersions})[]> {
  const {titleId, updatedAt, deleted} = watchlistItems;
  const itemRows = await queryable
    .select({titleId, updatedAt, deleted})
    .from(watchlistItems)
    .where(matchEditedRows(watchlistItems, userId, entries));
  const interactionRows = await queryable
    .select()
    .from(interactions)
    .where(matchEditedRows(interactions, userId, entries));
  const ratingRows = await queryable
    .select()
    .from(ratings)
    .where(matchEditedRows(ratings, userId, entries));

  const itemsByTitleId = keyBy(itemRows, row => row.titleId);
  const interactionsByTitleId = keyBy(interactionRows, row => row.titleId);
  const ratingsByTitleId = keyBy(ratingRows, row => row.titleId);
  return entries.map(entry => {
    const interaction = interactionsByTitleId[entry.titleId];
    const rating = ratingsByTitleId[entry.titleId];
    return {
      ...entry,
      versions: {
        watchlist: itemsByTitleId[entry.titleId],
        watched: toVersion(interaction?.watchedUpdatedAt, interaction?.watched),
        favorites: toVersion(
          interaction?.favoriteUpdatedAt,
          interaction?.favorite,
        ),
        ratings: toVersion(rating?.updatedAt, rating?.stars !== null),
      },
    };
  });
}
