import type {Database} from './database.js';

/** Creates a value, such as a prepared statement, once for each database. */
export function memoizePerDatabase<Value>(
  createValue: (database: Database) => Value,
): (database: Database) => Value {
  const values = new WeakMap<Database, Value>();
  return database => {
    const value = values.get(database) ?? createValue(database);
    values.set(database, value);
    return value;
  };
}
