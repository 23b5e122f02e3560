import type {PlayerContext} from '../../src/modules/progress/getProgress.js';
import {toBrazilTime} from '../../src/time/brazilDate.js';

export const HISTORY_DAY_COUNT = 170;
const ACTIVITY_HOUR = 20;

/** Returns the evening of the Brazil date `daysAgo` days before `now`. */
export function getPastTime(now: Date, daysAgo: number): Date {
  return toBrazilTime(now)
    .minus({days: daysAgo})
    .startOf('day')
    .set({hour: ACTIVITY_HOUR})
    .toJSDate();
}

export function backdateContext(
  context: PlayerContext,
  daysAgo: number,
): PlayerContext {
  return {...context, now: getPastTime(context.now, daysAgo)};
}
