import {ApiError} from '../../http/apiError.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import {receiveEdit} from '../sync/receiveEdits.js';
import type {Reward} from '../sync/schemas.js';
import type {TrophyEvent} from '../trophies/trophyEvents.js';
import {INVALID_STARS, REVIEW_TOO_LONG} from './errors.js';
import {rewardTitleEvents} from './rewardTitleEvents.js';
import type {RatingChange} from './schemas.js';
import {storeInteractionEdits} from './storeInteractionEdits.js';
import {storeRatingEdits} from './storeRatingEdits.js';

const MIN_STARS = 1;
export const MAX_STARS = 5;
export const MAX_REVIEW_LENGTH = 2000;

function validateRating({stars, review}: RatingChange): void {
  if (!Number.isInteger(stars) || stars < MIN_STARS || stars > MAX_STARS) {
    throw new ApiError(
      INVALID_STARS,
      `stars must be an integer between ${MIN_STARS} and ${MAX_STARS}, received ${stars}`,
    );
  }
  const codePointCount = [...(review ?? '')].length;
  if (codePointCount > MAX_REVIEW_LENGTH) {
    throw new ApiError(
      REVIEW_TOO_LONG,
      `review must have at most ${MAX_REVIEW_LENGTH} code points, received ${codePointCount}`,
    );
  }
}

function toTrophyEvents({titleId, stars, review}: RatingChange): TrophyEvent[] {
  const events: TrophyEvent[] = [
    {type: 'titleRated', titleId, stars},
    {type: 'titleWatched', titleId},
  ];
  return review ? [...events, {type: 'titleReviewed', titleId}] : events;
}

export async function saveRating(
  context: RequestContext,
  change: RatingChange,
): Promise<Reward> {
  validateRating(change);
  const {userId} = context;
  return runUserTransaction(context, async transaction => {
    const {titleId, stars, review, updatedAt} = await receiveEdit(
      transaction,
      context,
      change,
    );
    const savedRatings = await storeRatingEdits(transaction, userId, [
      {titleId, stars, review: review || null, updatedAt},
    ]);
    // A superseded rating still marks the title, so upload order does not matter.
    await storeInteractionEdits(transaction, userId, [
      {titleId, watched: true, updatedAt},
    ]);
    const events = savedRatings.length > 0 ? toTrophyEvents(change) : [];
    return rewardTitleEvents(transaction, context, titleId, events);
  });
}
