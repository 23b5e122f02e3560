import {sql} from 'drizzle-orm';
import {groupBy, sortBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {userTrophies} from '../../db/schema/trophies.js';
import type {CounterChange} from './calculateCounterChanges.js';
import {TROPHIES} from './definitions/trophyDefinitions.js';
import {TROPHY_TIERS} from './schemas.js';

export interface TrophyUnlock {
  userId: string;
  trophyId: string;
}

const TROPHIES_BY_COUNTER_ID = groupBy(TROPHIES, trophy => trophy.counterId);

/** Applies `changes` to each user in one statement and returns the new unlocks, highest tier first. */
export async function applyCounterChanges(
  transaction: Queryable,
  {userIds, now}: {userIds: string[]; now: Date},
  changes: CounterChange[],
): Promise<TrophyUnlock[]> {
  if (changes.length === 0) {
    return [];
  }
  const counterIds = changes.map(change => change.counterId);
  const maximumIds = changes
    .filter(change => change.isMaximum)
    .map(change => change.counterId);
  const trophies = sortBy(
    counterIds.flatMap(id => TROPHIES_BY_COUNTER_ID[id] ?? []),
    [trophy => -TROPHY_TIERS.indexOf(trophy.tier)],
  );
  const isMaximum = sql`counter.counter_id = any(${sql.param(maximumIds)}::text[])`;
  const changedCounters = transaction.$with('changed_counters', {}).as(sql`
    insert into trophy_counters as counter (user_id, counter_id, value)
    select user_id, counter_id, value
    from unnest(${sql.param(userIds)}::uuid[]) user_id, unnest(
      ${sql.param(counterIds)}::text[],
      ${sql.param(changes.map(change => change.value))}::int[]
    ) change(counter_id, value)
    on conflict (user_id, counter_id) do update
      set value = excluded.value + case when ${isMaximum} then 0 else counter.value end
      where not ${isMaximum} or excluded.value > counter.value
    returning user_id, counter_id, value`);
  return transaction
    .with(changedCounters)
    .insert(userTrophies)
    .select(
      sql`
      select user_id, trophy_id, ${now}::timestamptz
      from changed_counters join unnest(
        ${sql.param(trophies.map(trophy => trophy.id))}::text[],
        ${sql.param(trophies.map(trophy => trophy.counterId))}::text[],
        ${sql.param(trophies.map(trophy => trophy.threshold))}::int[]
      ) with ordinality trophy(trophy_id, counter_id, threshold) using (counter_id)
      where value >= threshold
      order by ordinality`,
    )
    .onConflictDoNothing()
    .returning({userId: userTrophies.userId, trophyId: userTrophies.trophyId})
    .prepare('apply_trophy_counter_changes')
    .execute();
}
