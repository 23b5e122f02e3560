import {eq, sql} from 'drizzle-orm';
import {invariant} from 'es-toolkit';
import type {Database} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {users} from '../../db/schema/accounts.js';
import {userTrophies} from '../../db/schema/trophies.js';
import {COUNTER_VALUES_SQL, type CounterValues} from './counterValues.js';

export interface TrophyState {
  counterValues: CounterValues;
  unlockedIds: Set<string>;
  /** Keyed by trophy id. */
  unlockTimes: Partial<Record<string, string>>;
}

const OWN_TROPHIES = sql`${userTrophies} where user_id = ${sql.placeholder('userId')}`;

const getStateQuery = memoizePerDatabase(database =>
  database
    .select({
      counterValues: COUNTER_VALUES_SQL,
      unlockedIds: sql<
        string[]
      >`to_json(array(select trophy_id from ${OWN_TROPHIES}))`,
      unlockTimes: sql<TrophyState['unlockTimes']>`(
        select coalesce(json_object_agg(trophy_id, unlocked_at), '{}')
        from ${OWN_TROPHIES} and trophy_id = any(${sql.placeholder('pageTrophyIds')}))`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_trophy_state'),
);

/** Reads unlock times for `pageTrophyIds` only. */
export async function getTrophyState(
  database: Database,
  userId: string,
  pageTrophyIds: string[],
): Promise<TrophyState> {
  const [row] = await getStateQuery(database).execute({userId, pageTrophyIds});
  invariant(row, `userId ${userId} does not exist`);
  return {...row, unlockedIds: new Set(row.unlockedIds)};
}
