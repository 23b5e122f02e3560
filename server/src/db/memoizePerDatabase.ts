import type {Queryable} from './database.js';

/**
 * Creates a value, such as a prepared statement, once for each database. A
 * Drizzle statement is bound to its session, so the transactions of each
 * pooled connection share a separate value.
 */
export function memoizePerDatabase<Value, Source extends Queryable = Queryable>(
  createValue: (database: Source) => Value,
): (database: Source) => Value {
  const values = new WeakMap<object, Value>();
  return database => {
    const {session} = database._;
    const value = values.get(session) ?? createValue(database);
    values.set(session, value);
    return value;
  };
}
