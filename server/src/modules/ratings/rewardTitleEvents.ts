import {eq} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {progress, type TitleAction} from '../../db/schema/progress.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {awardTitleXp} from '../progress/awardTitleXp.js';
import {calculateLevel} from '../progress/levels.js';
import type {Reward} from '../sync/schemas.js';
import {describeTrophies} from '../trophies/describeTrophies.js';
import {recordTrophyEvents} from '../trophies/recordTrophyEvents.js';
import type {TrophyEvent} from '../trophies/trophyEvents.js';

const ACTION_BY_EVENT_TYPE: Partial<Record<TrophyEvent['type'], TitleAction>> =
  {
    titleRated: 'rating',
    titleFavorited: 'favorite',
    titleWatched: 'watched',
  };

async function getLevel(
  transaction: Queryable,
  userId: string,
): Promise<number> {
  const [row] = await transaction
    .select({xp: progress.xp})
    .from(progress)
    .where(eq(progress.userId, userId));
  return calculateLevel(row?.xp ?? 0);
}

/** Gives the XP and the trophies that one title's `events` earn. */
export async function rewardTitleEvents(
  transaction: Queryable,
  {userId, now, locale}: Pick<RequestContext, 'userId' | 'now' | 'locale'>,
  titleId: string,
  events: TrophyEvent[],
): Promise<Reward> {
  if (events.length === 0) {
    return {xpGained: 0, level: null, unlockedTrophies: []};
  }
  const previousLevel = await getLevel(transaction, userId);
  const actions = compact(events.map(({type}) => ACTION_BY_EVENT_TYPE[type]));
  const {xpGained, level} = await awardTitleXp(transaction, {
    userId,
    titleId,
    actions,
    now,
  });
  const hasLevelRisen = level > previousLevel;
  const trophyIds = await recordTrophyEvents(
    transaction,
    {userId, now},
    hasLevelRisen ? [...events, {type: 'progressChanged', level}] : events,
  );
  return {
    xpGained,
    level: hasLevelRisen ? level : null,
    unlockedTrophies: describeTrophies(trophyIds, locale),
  };
}
