import {count, eq, sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {userTrophies} from '../../db/schema/trophies.js';

const getCountQuery = memoizePerDatabase(database =>
  database
    .select({trophyCount: count()})
    .from(userTrophies)
    .where(eq(userTrophies.userId, sql.placeholder('userId')))
    .prepare('count_unlocked_trophies'),
);

export async function countUnlockedTrophies(
  database: Queryable,
  userId: string,
): Promise<number> {
  const [row] = await getCountQuery(database).execute({userId});
  return row?.trophyCount ?? 0;
}
