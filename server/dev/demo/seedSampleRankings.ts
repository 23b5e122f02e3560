import {sql} from 'drizzle-orm';
import {memoize} from 'es-toolkit';
import type {Queryable} from '../../src/db/database.js';
import type {users} from '../../src/db/schema/accounts.js';
import {
  rankingEntries,
  rankingHistogram,
} from '../../src/db/schema/rankings.js';
import {COARSE_BUCKET_SIZE} from '../../src/modules/rankings/histogram.js';
import {getPeriodKeys} from '../../src/modules/rankings/periods.js';
import {toBrazilTime} from '../../src/time/brazilDate.js';
import {createRandomGenerator} from '../artwork/random.js';
import {HISTORY_DAY_COUNT} from './historyTimes.js';

const MIN_MEAN_POINTS = 95;

type Player = typeof users.$inferSelect;
type NewEntry = typeof rankingEntries.$inferInsert;

/** Returns the period keys of each Brazil date from `startTime` to `now`. */
function listDailyPeriods(startTime: Date, now: Date): string[][] {
  const dailyPeriods = [];
  for (
    let day = toBrazilTime(startTime).startOf('day');
    day.toJSDate() <= now;
    day = day.plus({days: 1})
  ) {
    dailyPeriods.push(Object.values(getPeriodKeys(day.toJSDate())));
  }
  return dailyPeriods;
}

/** Replays the player's days from a fixed seed, so that a later run only adds the new days. */
function generateEntries(player: Player, dailyPeriods: string[][]): NewEntry[] {
  const getRandom = createRandomGenerator(`points:${player.email}`);
  const firstDayIndex = Math.floor(
    HISTORY_DAY_COUNT * Math.sqrt(getRandom(0, 1)),
  );
  const playProbability = getRandom(0.45, 1);
  // A Pareto distribution: a few players score many times the median.
  const meanPoints = MIN_MEAN_POINTS / Math.sqrt(getRandom(0.004, 1));
  const pointsByPeriod = new Map<string, number>();
  for (const periods of dailyPeriods.slice(firstDayIndex)) {
    if (getRandom(0, 1) < playProbability) {
      const points = Math.round(meanPoints * getRandom(0.5, 1.5));
      for (const period of periods) {
        pointsByPeriod.set(period, (pointsByPeriod.get(period) ?? 0) + points);
      }
    }
  }
  return [...pointsByPeriod].map(([period, points]) => ({
    userId: player.id,
    period,
    points,
  }));
}

async function rebuildHistogram(transaction: Queryable): Promise<void> {
  await transaction.delete(rankingHistogram);
  await transaction.insert(rankingHistogram).select(sql`
    select period, size, points / size * size, count(*)
    from ${rankingEntries}, (values (1), (${COARSE_BUCKET_SIZE}::int)) bucket (size)
    group by 1, 2, 3`);
}

export async function seedSampleRankings(
  transaction: Queryable,
  players: Player[],
  now: Date,
): Promise<void> {
  const getDailyPeriods = memoize((startTimeMs: number) =>
    listDailyPeriods(new Date(startTimeMs), now),
  );
  const entries = players.flatMap(player =>
    generateEntries(player, getDailyPeriods(player.createdAt.getTime())),
  );
  await transaction.execute(sql`
    insert into ${rankingEntries} (user_id, period, points)
    select * from json_to_recordset(${JSON.stringify(entries)})
      as entry("userId" uuid, period text, points int)
    on conflict (user_id, period) do update set points = excluded.points`);
  await rebuildHistogram(transaction);
}
