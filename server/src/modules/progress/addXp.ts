import {sql} from 'drizzle-orm';
import {invariant} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {progress} from '../../db/schema/progress.js';

/** Returns the user's new total. */
export async function addXp(
  transaction: Queryable,
  userId: string,
  xp: number,
): Promise<number> {
  const [row] = await transaction
    .insert(progress)
    .values({userId, xp})
    .onConflictDoUpdate({
      target: progress.userId,
      set: {xp: sql`${progress.xp} + excluded.xp`},
    })
    .returning({xp: progress.xp})
    .prepare('add_xp')
    .execute();
  invariant(row, 'the upsert into progress returned no row');
  return row.xp;
}
