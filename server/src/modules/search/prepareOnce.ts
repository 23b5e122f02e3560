import type {Queryable} from '../../db/database.js';

/** Builds a statement once for each database, instead of once for each request. */
export function prepareOnce<Statement>(
  prepareStatement: (database: Queryable) => Statement,
): (database: Queryable) => Statement {
  const statements = new WeakMap<Queryable, Statement>();
  return database => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}
