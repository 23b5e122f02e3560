import {sql} from 'drizzle-orm';
import {groupBy, sortBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {userTrophies} from '../../db/schema/trophies.js';
import type {CounterChange} from './calculateCounterChanges.js';
import {TROPHIES} from './definitions/trophyDefinitions.js';
import {TROPHY_TIERS} from './schemas.js';

export interface TrophyUnlock {
  userId: string;
  trophyId: string;
}

const TROPHIES_BY_COUNTER_ID = groupBy(TROPHIES, trophy => trophy.counterId);

const getUnlockQuery = memoizePerDatabase(database => {
  const isMaximum = sql`counter.counter_id = any(${sql.placeholder('maximumIds')}::text[])`;
  // With arrays instead of JSON as row sources, PostgreSQL would replan every execution.
  const changedCounters = database.$with('changed_counters', {}).as(sql`
    insert into trophy_counters as counter (user_id, counter_id, value)
    select user_id::uuid, change."counterId", change.value
    from json_array_elements_text(${sql.placeholder('userIds')}) user_id,
      json_to_recordset(${sql.placeholder('changes')}) change("counterId" text, value int)
    on conflict (user_id, counter_id) do update
      set value = excluded.value + case when ${isMaximum} then 0 else counter.value end
      where not ${isMaximum} or excluded.value > counter.value
    returning user_id, counter_id, value`);
  return database
    .with(changedCounters)
    .insert(userTrophies)
    .select(
      sql`
      select user_id, trophy.id, ${sql.placeholder('now')}::timestamptz
      from changed_counters join rows from (
        json_to_recordset(${sql.placeholder('trophies')}) as (id text, "counterId" text, threshold int)
      ) with ordinality trophy on trophy."counterId" = counter_id
      where value >= threshold
      order by ordinality`,
    )
    .onConflictDoNothing()
    .returning({userId: userTrophies.userId, trophyId: userTrophies.trophyId})
    .prepare('apply_trophy_counter_changes');
});

/** Applies `changes` to each user in one statement and returns the new unlocks, highest tier first. */
export async function applyCounterChanges(
  transaction: Queryable,
  {userIds, now}: {userIds: string[]; now: Date},
  changes: CounterChange[],
): Promise<TrophyUnlock[]> {
  if (changes.length === 0) {
    return [];
  }
  const trophies = sortBy(
    changes.flatMap(({counterId}) => TROPHIES_BY_COUNTER_ID[counterId] ?? []),
    [trophy => -TROPHY_TIERS.indexOf(trophy.tier)],
  ).map(({id, counterId, threshold}) => ({id, counterId, threshold}));
  return getUnlockQuery(transaction).execute({
    now,
    userIds: JSON.stringify(userIds),
    changes: JSON.stringify(changes),
    trophies: JSON.stringify(trophies),
    maximumIds: changes
      .filter(change => change.isMaximum)
      .map(change => change.counterId),
  });
}
