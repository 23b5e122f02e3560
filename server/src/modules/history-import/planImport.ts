import type {Queryable} from '../../db/database.js';
import {
  attachStoredVersions,
  type StoredVersions,
} from './attachStoredVersions.js';
import type {HistoryActivity, HistoryCounts, HistoryEntry} from './schemas.js';

interface ImportPlan {
  entries: HistoryEntry[];
  counts: HistoryCounts;
}

/** Returns the part of `activity` that the account lacks, and adds it to `counts`. */
function selectNewActivity(
  activity: HistoryActivity,
  versions: StoredVersions,
  counts: HistoryCounts,
): HistoryActivity {
  function acceptTime(
    list: keyof StoredVersions,
    time: string | null,
  ): string | null {
    const stored = versions[list];
    if (time === null || stored?.deleted === false) {
      return null;
    }
    if (stored && !activity.isBackup && stored.updatedAt >= new Date(time)) {
      counts.keptRemovals += 1;
      return null;
    }
    counts[list] += 1;
    return time;
  }

  const {rating} = activity;
  if (rating && versions.ratings?.deleted === false) {
    counts.keptRatings += 1;
  }
  return {
    listedAt: acceptTime('watchlist', activity.listedAt),
    watchedAt: acceptTime('watched', activity.watchedAt),
    favoritedAt: acceptTime('favorites', activity.favoritedAt),
    rating: rating && acceptTime('ratings', rating.updatedAt) ? rating : null,
    isBackup: activity.isBackup,
  };
}

/** An import only adds: whatever the account already has keeps its value and its date. */
export async function planImport(
  queryable: Queryable,
  userId: string,
  entries: HistoryEntry[],
): Promise<ImportPlan> {
  const counts: HistoryCounts = {
    watchlist: 0,
    watched: 0,
    favorites: 0,
    ratings: 0,
    keptRatings: 0,
    keptRemovals: 0,
  };
  const newEntries = (await attachStoredVersions(queryable, userId, entries))
    .map(({titleId, activity, versions}) => ({
      titleId,
      activity: selectNewActivity(activity, versions, counts),
    }))
    .filter(
      ({activity: {listedAt, watchedAt, favoritedAt, rating}}) =>
        listedAt ?? watchedAt ?? favoritedAt ?? rating,
    );
  return {entries: newEntries, counts};
}
