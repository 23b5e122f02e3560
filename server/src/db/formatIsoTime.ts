import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

/** Formats a `timestamptz` as `Date.toISOString` does. */
export function formatIsoTime(time: SQLWrapper): SQL<string> {
  return sql`to_char(${time} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
