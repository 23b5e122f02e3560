import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {rankingEntries} from '../../db/schema/rankings.js';
import {toPage} from '../../http/paging.js';
import {buildEntryColumns} from './buildEntryColumns.js';
import {buildPositionSql, buildTieCountSql} from './histogram.js';
import type {Ranking} from './schemas.js';

const PAGE_SIZE = 50;
const MAX_POINTS = 2 ** 31 - 1;

/** @param cursor The points and the id of the previous page's last entry, as `POINTS_ID`. */
export async function listRankingEntries(
  {database, userId}: {database: Queryable; userId: string},
  period: string,
  cursor: string = `${MAX_POINTS}_0`,
): Promise<Pick<Ranking, 'items' | 'nextCursor'>> {
  const [cursorPoints, cursorId] = cursor.split('_');
  const topPoints = sql`top.points`;
  // Only the page's top score needs the histogram, because its ties can start
  // on an earlier page. Every lower score is ranked within the page.
  const rows = await database
    .select(buildEntryColumns(userId, sql`entry.position::int`))
    .from(
      sql`(
        WITH page AS (
          SELECT id, user_id, points FROM ${rankingEntries}
          WHERE period = ${period} AND (points, id) < (${cursorPoints}, ${cursorId})
          ORDER BY points DESC, id DESC
          LIMIT ${PAGE_SIZE + 1}
        ), top_score AS MATERIALIZED (
          SELECT top.points,
            ${buildPositionSql(period, topPoints)} AS position,
            ${buildTieCountSql(period, topPoints)} - top.entry_count AS earlier_tie_count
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
    .prepare('list_ranking_entries')
    .execute();
  return toPage(rows, PAGE_SIZE, ({points, id}) => `${points}_${id}`);
}
