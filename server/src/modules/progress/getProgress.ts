import {eq, sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {progress, streakDates} from '../../db/schema/progress.js';
import type {Locale} from '../../i18n/locale.js';
import {addDays, toBrazilDate, type IsoDate} from '../../time/brazilDate.js';
import {getLevelProgress} from './levels.js';
import type {Progress} from './schemas.js';

const RECENT_DAY_COUNT = 14;
const INITIAL_PROGRESS = {
  xp: 0,
  streakDays: 0,
  longestStreak: 0,
  lastStreakDate: null,
  recentStreakDates: [],
};

/** The part of a request's context that reads of a player's data need. */
export interface PlayerContext {
  database: Queryable;
  userId: string;
  locale: Locale;
  now: Date;
}

const getProgressQuery = memoizePerDatabase(database =>
  database
    .select({
      xp: progress.xp,
      streakDays: progress.streakDays,
      longestStreak: progress.longestStreak,
      lastStreakDate: progress.lastStreakDate,
      recentStreakDates: sql<IsoDate[]>`array(
        SELECT date::text FROM ${streakDates}
        WHERE user_id = ${sql.placeholder('userId')}
          AND date > ${sql.placeholder('today')}::date - ${RECENT_DAY_COUNT}::int
        ORDER BY date)`,
    })
    .from(progress)
    .where(eq(progress.userId, sql.placeholder('userId')))
    .prepare('get_progress'),
);

export async function getProgress({
  database,
  userId,
  locale,
  now,
}: PlayerContext): Promise<Progress> {
  const today = toBrazilDate(now);
  const [row] = await getProgressQuery(database).execute({userId, today});
  const {xp, streakDays, ...streak} = row ?? INITIAL_PROGRESS;
  const yesterday = addDays(today, -1);
  const isExpired = !streak.lastStreakDate || streak.lastStreakDate < yesterday;
  return {
    ...getLevelProgress(xp, locale),
    ...streak,
    streakDays: isExpired ? 0 : streakDays,
    isStreakAtRisk: streak.lastStreakDate === yesterday,
  };
}
