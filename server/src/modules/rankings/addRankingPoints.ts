import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {rankingEntries, rankingHistogram} from '../../db/schema/rankings.js';
import {COARSE_BUCKET_SIZE} from './histogram.js';
import {getPeriodKeys} from './periods.js';

/**
 * Adds `points` to the three periods that contain `now` and moves the entries
 * between histogram buckets. All users share those rows, and locking them in
 * key order prevents deadlocks only if a transaction calls this once, last.
 */
export async function addRankingPoints(
  transaction: Queryable,
  {userId, now}: {userId: string; now: Date},
  points: number,
): Promise<void> {
  if (points === 0) {
    return;
  }
  const entry = transaction.$with('entry').as(
    transaction
      .insert(rankingEntries)
      .values(
        Object.values(getPeriodKeys(now)).map(period => ({
          period,
          userId,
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
  await transaction
    .with(entry)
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
    })
    .prepare('add_ranking_points')
    .execute();
}
