import {compact, sortBy, uniq} from 'es-toolkit';
import type {HistoryRow} from './historyRow.js';
import {
  isReviewWithinLimit,
  type HistoryActivity,
  type WarningType,
} from './schemas.js';

export interface MergedRows {
  name: string;
  activity: HistoryActivity;
  warnings: WarningType[];
}

function getLatestTime(times: (string | undefined)[]): string | null {
  return compact(times).sort().at(-1) ?? null;
}

function selectRating(
  chronologicalRows: HistoryRow[],
  review: string | null,
): HistoryActivity['rating'] {
  const ratedRows = chronologicalRows.filter(row => row.stars);
  const row =
    ratedRows.findLast(({isDiaryEntry}) => !isDiaryEntry) ?? ratedRows.at(-1);
  if (!row?.stars || !row.ratedAt) {
    return null;
  }
  return {
    stars: row.stars,
    review,
    createdAt: row.firstRatedAt ?? row.ratedAt,
    updatedAt: row.ratedAt,
  };
}

/** Combines the rows of one title, with a warning for everything that it leaves out. */
export function mergeRows(rows: HistoryRow[]): MergedRows {
  const chronologicalRows = sortBy(rows, ['ratedAt']);
  const reviews = uniq(compact(chronologicalRows.map(row => row.review)));
  const validReviews = reviews.filter(isReviewWithinLimit);
  const rating = selectRating(chronologicalRows, validReviews.at(-1) ?? null);

  const warnings = rows.flatMap(row => row.warnings ?? []);
  if (validReviews.length < reviews.length) {
    warnings.push('reviewTooLong');
  }
  if (!rating && validReviews.length > 0) {
    warnings.push('reviewWithoutRating');
  }
  if (rating && validReviews.length > 1) {
    warnings.push('multipleReviews');
  }
  return {
    name: rows[0]?.name ?? '',
    warnings,
    activity: {
      listedAt: getLatestTime(rows.map(row => row.listedAt)),
      watchedAt: getLatestTime(rows.map(row => row.watchedAt)),
      favoritedAt: getLatestTime(rows.map(row => row.favoritedAt)),
      rating,
      isBackup: rows.some(row => row.isBackup),
    },
  };
}
