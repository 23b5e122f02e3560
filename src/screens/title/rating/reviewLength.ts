export const MAX_REVIEW_LENGTH = 2000;

/** Counts as the server does: code points, after normalizing and trimming. */
export function getReviewLength(review: string): number {
  return [...review.normalize().trim()].length;
}
