import {count, eq, max, sql} from 'drizzle-orm';
import {invariant} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {progress, streakDates} from '../../db/schema/progress.js';
import type {IsoDate} from '../../time/brazilDate.js';

interface DateRun {
  dayCount: number;
  lastDate: IsoDate | null;
}

type Streak = Pick<
  typeof progress.$inferSelect,
  'streakDays' | 'lastStreakDate' | 'longestStreak'
>;

/** Returns the user's runs of consecutive credited dates, oldest first. */
function listDateRuns(
  transaction: Queryable,
  userId: string,
): Promise<DateRun[]> {
  const dates = transaction
    .select({
      date: streakDates.date,
      // A date minus its row number is constant within a run.
      runKey: sql`date - (row_number() OVER (ORDER BY date))::int`.as(
        'run_key',
      ),
    })
    .from(streakDates)
    .where(eq(streakDates.userId, userId))
    .as('dates');
  return transaction
    .select({dayCount: count(), lastDate: max(dates.date)})
    .from(dates)
    .groupBy(sql`run_key`)
    .orderBy(sql`run_key`);
}

/** Recalculates the streak from every credited date, because a late upload can fill a gap. */
export async function creditStreakDate(
  transaction: Queryable,
  userId: string,
  date: IsoDate,
): Promise<Streak> {
  await transaction
    .insert(streakDates)
    .values({userId, date})
    .onConflictDoNothing();
  const runs = await listDateRuns(transaction, userId);
  const lastRun = runs.at(-1);
  invariant(lastRun, `streak_dates has no row for userId ${userId}`);
  const streak = {
    streakDays: lastRun.dayCount,
    lastStreakDate: lastRun.lastDate,
    longestStreak: Math.max(...runs.map(run => run.dayCount)),
  };
  await transaction
    .insert(progress)
    .values({userId, ...streak})
    .onConflictDoUpdate({target: progress.userId, set: streak});
  return streak;
}
