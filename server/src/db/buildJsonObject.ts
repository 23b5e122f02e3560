import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

/** The keys of `fields` become SQL literals, so they must be constants. */
export function buildJsonObject(fields: Record<string, PgColumn | SQL>): SQL {
  const keyValuePairs = Object.entries(fields).map(
    ([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`,
  );
  return sql`json_build_object(${sql.join(keyValuePairs, sql`, `)})`;
}
