import type {RatingRow} from '../../db/schema/library.js';
import type {Rating} from './schemas.js';

/** Returns null for an absent or deleted rating. */
export function toRating(
  row: Pick<RatingRow, keyof Rating> | null,
): Rating | null {
  return row?.stars
    ? {
        stars: row.stars,
        review: row.review,
        updatedAt: row.updatedAt.toISOString(),
      }
    : null;
}
