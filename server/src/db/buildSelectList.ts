import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

/** Builds `value AS "key", …` for a SELECT written in SQL. */
export function buildSelectList(fields: Record<string, PgColumn | SQL>): SQL {
  return sql.join(
    Object.entries(fields).map(
      ([key, value]) => sql`${value} AS ${sql.identifier(key)}`,
    ),
    sql`, `,
  );
}
