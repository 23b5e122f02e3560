import type {Queryable} from '../../db/database.js';
import {interactions, ratings} from '../../db/schema/library.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import type {EditVersion} from '../sync/editOrder.js';
import {getEditedRows} from '../sync/getEditedRows.js';
import type {HistoryEntry, HistoryList} from './schemas.js';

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

/** Returns each entry with the stored versions of its title, in the lists that its activity names. */
export async function attachStoredVersions(
  queryable: Queryable,
  userId: string,
  entries: HistoryEntry[],
): Promise<(HistoryEntry & {versions: StoredVersions})[]> {
  const itemsByTitleId = await getEditedRows(
    queryable,
    watchlistItems,
    userId,
    entries.filter(({activity}) => activity.listedAt),
  );
  const interactionsByTitleId = await getEditedRows(
    queryable,
    interactions,
    userId,
    entries.filter(({activity}) => activity.watchedAt ?? activity.favoritedAt),
  );
  const ratingsByTitleId = await getEditedRows(
    queryable,
    ratings,
    userId,
    entries.filter(({activity}) => activity.rating),
  );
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
