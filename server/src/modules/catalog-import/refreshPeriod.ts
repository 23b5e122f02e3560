import {sql, type Column, type SQL} from 'drizzle-orm';
import {subtractDays} from '../../time/brazilDate.js';
import type {Clock} from '../../time/clock.js';

/** TMDB's terms allow six months; the remaining month covers failed runs. */
export const REFRESH_PERIOD_DAYS = 150;

/** True for a row that was never fetched, or not within the refresh period. */
export function isStale(fetchedAt: Column, clock: Clock): SQL {
  const cutoffTime = subtractDays(clock.getCurrentTime(), REFRESH_PERIOD_DAYS);
  return sql`(${fetchedAt} IS NULL OR ${fetchedAt} < ${cutoffTime})`;
}
