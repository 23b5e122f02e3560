import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

/**
 * `equalsAny` for a prepared statement. The subquery hides the list's length
 * from PostgreSQL, which would otherwise plan the statement again for each list.
 */
export function equalsAnyPlaceholder(column: PgColumn, name: string): SQL {
  const listType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((SELECT ${sql.placeholder(name)}::${listType})::${listType})`;
}
