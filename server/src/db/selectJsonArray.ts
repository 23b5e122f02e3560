import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';
import {buildJsonObject} from './buildJsonObject.js';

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
  return sql`to_json(ARRAY(SELECT ${buildJsonObject(fields)} ${clauses}))`;
}
