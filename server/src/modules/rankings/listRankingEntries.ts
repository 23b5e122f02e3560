import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {rankingEntries} from '../../db/schema/rankings.js';
import {toPage} from '../../http/paging.js';
import {buildEntryColumns} from './buildEntryColumns.js';
import {buildPositionSql, buildTieCountSql, PERIOD_SQL} from './histogram.js';
import type {Ranking} from './schemas.js';

const PAGE_SIZE = 50;
const MAX_POINTS = 2 ** 31 - 1;

// A SQL literal: with a parameter as a limit, PostgreSQL replans every execution.
const ROW_LIMIT = sql.raw(String(PAGE_SIZE + 1));

const topPoints = sql`top.points`;

// Only the page's top score needs the histogram, because its ties can start
// on an earlier page. Every lower score is ranked within the page.
const getPageQuery = memoizePerDatabase(database =>
  database
    .select(buildEntryColumns(sql`entry.position::int`))
    .from(
      sql`(
        WITH page AS (
          SELECT id, user_id, points FROM ${rankingEntries}
          WHERE period = ${PERIOD_SQL}
            AND (points, id) < (${sql.placeholder('cursorPoints')}, ${sql.placeholder('cursorId')})
          ORDER BY points DESC, id DESC
          LIMIT ${ROW_LIMIT}
        ), top_score AS MATERIALIZED (
          SELECT top.points,
            ${buildPositionSql(topPoints)} AS position,
            ${buildTieCountSql(topPoints)} - top.entry_count AS earlier_tie_count
          FROM (SELECT points, count(*) AS entry_count FROM page GROUP BY points ORDER BY points DESC LIMIT 1) top
        )
        SELECT page.*, top_score.position + CASE
          WHEN page.points = top_score.points THEN 0
          ELSE top_score.earlier_tie_count + rank() OVER (ORDER BY page.points DESC) - 1
        END AS position
        FROM page, top_score
      ) entry`,
    )
    .orderBy(sql`entry.points DESC, entry.id DESC`)
    .prepare('list_ranking_entries'),
);

/** @param cursor The points and the id of the previous page's last entry, as `POINTS_ID`. */
export async function listRankingEntries(
  {database, userId}: {database: Queryable; userId: string},
  period: string,
  cursor: string = `${MAX_POINTS}_0`,
): Promise<Pick<Ranking, 'items' | 'nextCursor'>> {
  const [cursorPoints, cursorId] = cursor.split('_');
  const rows = await getPageQuery(database).execute({
    userId,
    period,
    cursorPoints,
    cursorId,
  });
  return toPage(rows, PAGE_SIZE, ({points, id}) => `${points}_${id}`);
}
