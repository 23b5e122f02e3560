import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {rankingEntries, rankingHistogram} from '../../db/schema/rankings.js';
import {COARSE_BUCKET_SIZE} from './histogram.js';
import {getPeriodKeys, PERIOD_TYPES, type PeriodType} from './periods.js';

type PointTotals = Partial<Record<`${PeriodType}Points`, number>>;

const getUpsertQuery = memoizePerDatabase(database => {
  const points = sql.placeholder('points');
  const entry = database.$with('entry').as(
    database
      .insert(rankingEntries)
      .values(
        PERIOD_TYPES.map(type => ({
          period: sql.placeholder(type),
          userId: sql.placeholder('userId'),
          points,
        })),
      )
      .onConflictDoUpdate({
        target: [rankingEntries.userId, rankingEntries.period],
        set: {points: sql`${rankingEntries.points} + excluded.points`},
      })
      .returning({
        period: rankingEntries.period,
        points: rankingEntries.points,
      }),
  );
  const histogram = database.$with('histogram').as(
    database
      .insert(rankingHistogram)
      .select(
        sql`
        SELECT entry.period, bucket.size, change.points / bucket.size * bucket.size, sum(change.delta)
        FROM entry,
          LATERAL (VALUES (entry.points - ${points}, -1), (entry.points, 1)) change (points, delta),
          (VALUES (1), (${COARSE_BUCKET_SIZE}::int)) bucket (size)
        WHERE change.points > 0
        GROUP BY 1, 2, 3
        HAVING sum(change.delta) <> 0
        ORDER BY 1, 2, 3`,
      )
      .onConflictDoUpdate({
        target: [
          rankingHistogram.period,
          rankingHistogram.bucketSize,
          rankingHistogram.points,
        ],
        set: {
          userCount: sql`${rankingHistogram.userCount} + excluded.user_count`,
        },
      }),
  );
  return database
    .with(entry, histogram)
    .select()
    .from(entry)
    .prepare('add_ranking_points');
});

/**
 * Adds `points` to the three periods that contain `now`, moves the entries
 * between histogram buckets and returns the totals that changed. All users
 * share the buckets, and locking them in key order prevents deadlocks only if
 * a transaction adds points once.
 */
export async function addRankingPoints(
  transaction: Queryable,
  {userId, now}: {userId: string; now: Date},
  points: number,
): Promise<PointTotals> {
  if (points === 0) {
    return {};
  }
  const periodKeys = getPeriodKeys(now);
  const entries = await getUpsertQuery(transaction).execute({
    ...periodKeys,
    userId,
    points,
  });
  const getTotal = (type: PeriodType): number | undefined =>
    entries.find(({period}) => period === periodKeys[type])?.points;
  return {
    globalPoints: getTotal('global'),
    weeklyPoints: getTotal('weekly'),
    monthlyPoints: getTotal('monthly'),
  };
}
