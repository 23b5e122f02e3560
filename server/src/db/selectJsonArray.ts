import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';

/**
 * Builds a subquery whose rows arrive as one JSON array, so that one statement
 * returns several lists. A timestamp in `fields` would arrive as a string.
 *
 * @param clauses The subquery from its FROM clause on.
 */
export function selectJsonArray<Fields extends Record<string, PgColumn | SQL>>(
  fields: Fields,
  clauses: SQL,
): SQL<SelectResultFields<Fields>[]> {
  const keyValuePairs = Object.entries(fields).map(
    ([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`,
  );
  return sql`to_json(ARRAY(
    SELECT json_build_object(${sql.join(keyValuePairs, sql`, `)}) ${clauses}
  ))`;
}
