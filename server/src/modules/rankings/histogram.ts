import {sql, type SQL} from 'drizzle-orm';
import {rankingHistogram} from '../../db/schema/rankings.js';

/**
 * The histogram counts each entry twice: in a bucket of size 1 and in one of
 * this size. A position therefore sums a few hundred rows at any player count.
 */
export const COARSE_BUCKET_SIZE = 256;

/** Builds the SQL for one plus the number of entries in `period` with more than `points`. */
export function buildPositionSql(period: string, points: SQL): SQL<number> {
  const bucketSize = sql`${COARSE_BUCKET_SIZE}::int`;
  const countHigherEntries = (condition: SQL): SQL => sql`(
    SELECT coalesce(sum(bucket.user_count), 0)::int
    FROM ${rankingHistogram} bucket
    WHERE bucket.period = ${period} AND bucket.points > ${points} AND ${condition})`;
  return sql<number>`1
    + ${countHigherEntries(sql`bucket.bucket_size = ${bucketSize}`)}
    + ${countHigherEntries(sql`bucket.bucket_size = 1 AND bucket.points < (${points} / ${bucketSize} + 1) * ${bucketSize}`)}`;
}

/** Builds the SQL for the number of entries in `period` with exactly `points`. */
export function buildTieCountSql(period: string, points: SQL): SQL<number> {
  return sql<number>`(
    SELECT bucket.user_count FROM ${rankingHistogram} bucket
    WHERE bucket.period = ${period} AND bucket.bucket_size = 1 AND bucket.points = ${points})`;
}
