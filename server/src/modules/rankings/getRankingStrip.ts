import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {rankingEntries} from '../../db/schema/rankings.js';
import {buildEntryColumns} from './buildEntryColumns.js';
import {buildPositionSql, buildTieCountSql, PERIOD_SQL} from './histogram.js';
import type {RankingStrip} from './schemas.js';

const periodEntries = sql`SELECT id, user_id, points FROM ${rankingEntries} WHERE period = ${PERIOD_SQL}`;
const ownPoints = sql`coalesce((SELECT points FROM own), 0)`;

// The histogram is summed once: each neighbor is one group of ties away.
const getStripQuery = memoizePerDatabase(database =>
  database
    .select(buildEntryColumns(sql`entry.position`))
    .from(
      sql`(
        WITH own AS (${periodEntries} AND user_id = ${sql.placeholder('userId')})
        SELECT strip.*, (SELECT ${buildPositionSql(ownPoints)}) + CASE
          WHEN strip.points > ${ownPoints} THEN -${buildTieCountSql(sql`strip.points`)}
          WHEN strip.points < ${ownPoints} THEN ${buildTieCountSql(ownPoints)}
          ELSE 0
        END AS position
        FROM (
          SELECT * FROM own
          UNION ALL
          (${periodEntries} AND points > ${ownPoints} ORDER BY points, id LIMIT 1)
          UNION ALL
          (${periodEntries} AND points < ${ownPoints} ORDER BY points DESC, id DESC LIMIT 1)
        ) strip
      ) entry`,
    )
    .prepare('get_ranking_strip'),
);

/** Returns the user's entry in `period` and its two neighbors. */
export async function getRankingStrip(
  {database, userId}: {database: Queryable; userId: string},
  period: string,
): Promise<RankingStrip> {
  const entries = await getStripQuery(database).execute({userId, period});
  const currentUser = entries.find(entry => entry.isCurrentUser) ?? null;
  const points = currentUser?.points ?? 0;
  return {
    above: entries.find(entry => entry.points > points) ?? null,
    currentUser,
    below: entries.find(entry => entry.points < points) ?? null,
  };
}
