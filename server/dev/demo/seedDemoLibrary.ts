import {compact} from 'es-toolkit';
import {resumeStates} from '../../src/db/schema/library.js';
import type {PlayerContext} from '../../src/modules/progress/getProgress.js';
import {rewardTitleEvents} from '../../src/modules/ratings/rewardTitleEvents.js';
import {storeInteractionEdits} from '../../src/modules/ratings/storeInteractionEdits.js';
import {storeRatingEdits} from '../../src/modules/ratings/storeRatingEdits.js';
import type {TrophyEvent} from '../../src/modules/trophies/trophyEvents.js';
import {backdateContext, getPastTime} from './historyTimes.js';
import {DEMO_LIBRARY, type DemoLibraryEntry} from './demoLibrary.js';

const DAYS_BETWEEN_TITLES = 3;
const LAST_VIEWED_TITLE_ID = 'movie:693134';

async function saveEntry(
  context: PlayerContext,
  {titleId, stars, favorite, review}: DemoLibraryEntry,
): Promise<void> {
  const {database, userId, now: updatedAt} = context;
  await storeInteractionEdits(database, userId, [
    {titleId, watched: true, favorite, updatedAt},
  ]);
  if (stars !== undefined) {
    await storeRatingEdits(database, userId, [
      {titleId, stars, review: review ?? null, updatedAt},
    ]);
  }
  const events = compact<TrophyEvent | false | undefined>([
    {type: 'titleWatched', titleId},
    favorite && {type: 'titleFavorited', titleId},
    stars !== undefined && {type: 'titleRated', titleId, stars},
    review !== undefined && {type: 'titleReviewed', titleId},
  ]);
  await rewardTitleEvents(database, context, titleId, events);
}

export async function seedDemoLibrary(context: PlayerContext): Promise<void> {
  for (const [index, entry] of DEMO_LIBRARY.entries()) {
    const daysAgo = (DEMO_LIBRARY.length - index) * DAYS_BETWEEN_TITLES;
    await saveEntry(backdateContext(context, daysAgo), entry);
  }
  await context.database.insert(resumeStates).values({
    userId: context.userId,
    lastTitleId: LAST_VIEWED_TITLE_ID,
    updatedAt: getPastTime(context.now, 1),
  });
}
