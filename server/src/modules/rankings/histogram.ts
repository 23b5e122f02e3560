import {sql, type SQL} from 'drizzle-orm';
import {rankingHistogram} from '../../db/schema/rankings.js';

/**
 * The histogram counts each entry twice: in a bucket of size 1 and in one of
 * this size. A position therefore sums a few hundred rows at any player count.
 */
export const COARSE_BUCKET_SIZE = 256;

/** The `period` placeholder. The subquery hides its value, for which PostgreSQL would replan every execution. */
export const PERIOD_SQL = sql`(SELECT ${sql.placeholder('period')}::text)`;

/** Builds the SQL for one plus the number of entries in `PERIOD_SQL` with more than `points`. */
export function buildPositionSql(points: SQL): SQL<number> {
  // A literal, because a parameter would also cause replanning.
  const bucketSize = sql.raw(String(COARSE_BUCKET_SIZE));
  const countHigherEntries = (condition: SQL): SQL => sql`(
    SELECT coalesce(sum(bucket.user_count), 0)::int
    FROM ${rankingHistogram} bucket
    WHERE bucket.period = ${PERIOD_SQL} AND bucket.points > ${points} AND ${condition})`;
  return sql<number>`1
    + ${countHigherEntries(sql`bucket.bucket_size = ${bucketSize}`)}
    + ${countHigherEntries(sql`bucket.bucket_size = 1 AND bucket.points < (${points} / ${bucketSize} + 1) * ${bucketSize}`)}`;
}

/** Builds the SQL for the number of entries in `PERIOD_SQL` with exactly `points`. */
export function buildTieCountSql(points: SQL): SQL<number> {
  return sql<number>`(
    SELECT bucket.user_count FROM ${rankingHistogram} bucket
    WHERE bucket.period = ${PERIOD_SQL} AND bucket.bucket_size = 1 AND bucket.points = ${points})`;
}
