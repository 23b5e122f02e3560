import {sql} from 'drizzle-orm';
import {trophyCounters} from '../../db/schema/trophies.js';

export type CounterValues = Partial<Record<string, number>>;

/** A subquery for the counters of the `userId` placeholder, keyed by counter id. */
export const COUNTER_VALUES_SQL = sql<CounterValues>`(
  select coalesce(json_object_agg(counter_id, value), '{}')
  from ${trophyCounters} where user_id = ${sql.placeholder('userId')})`;
