import {sql} from 'drizzle-orm';
import {invariant} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {progress} from '../../db/schema/progress.js';

const getUpsertQuery = memoizePerDatabase(database =>
  database
    .insert(progress)
    .values({userId: sql.placeholder('userId'), xp: sql.placeholder('xp')})
    .onConflictDoUpdate({
      target: progress.userId,
      set: {xp: sql`${progress.xp} + excluded.xp`},
    })
    .returning({xp: progress.xp})
    .prepare('add_xp'),
);

/** Returns the user's new total. */
export async function addXp(
  transaction: Queryable,
  userId: string,
  xp: number,
): Promise<number> {
  const [row] = await getUpsertQuery(transaction).execute({userId, xp});
  invariant(row, 'the upsert into progress returned no row');
  return row.xp;
}
