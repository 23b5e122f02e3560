import type {RatingRow} from '../../db/schema/library.js';
import type {Rating} from './schemas.js';

/** A row read as JSON has its time as text. */
interface StoredRating extends Pick<RatingRow, 'stars' | 'review'> {
  updatedAt: Date | string;
}

/** Returns null for a deleted rating. */
export function toRating({
  stars,
  review,
  updatedAt,
}: StoredRating): Rating | null {
  return stars === null
    ? null
    : {stars, review, updatedAt: new Date(updatedAt).toISOString()};
}
