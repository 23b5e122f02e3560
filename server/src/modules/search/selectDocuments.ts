import {sql, type SQL} from 'drizzle-orm';
import {TIER_MIN_FAMES, type DocumentTable} from '../../db/schema/search.js';

/**
 * A prepared statement's parameter. The subquery hides the value from the
 * planner, so PostgreSQL keeps one plan; planning takes longer than most searches.
 */
export function bindParameter(
  name: string,
  type: 'tsquery' | 'integer' | 'text[]' | 'real[]',
): SQL {
  return sql`(SELECT ${sql.placeholder(name)}::${sql.raw(type)})`;
}

/** Selects the `limit` most famous matches. A tier is read only if those before it leave room. */
export function selectDocuments(
  table: DocumentTable,
  tsquery: SQL,
  limit: SQL | number,
): SQL {
  const tierQueries = TIER_MIN_FAMES.map(
    (_minFame, tier) => sql`(
      SELECT id, fame, names FROM ${table}
      WHERE tier = ${sql.raw(String(tier))} AND tokens @@ ${tsquery}
      ORDER BY fame DESC, id LIMIT ${limit}
    )`,
  );
  return sql`(${sql.join(tierQueries, sql` UNION ALL `)} LIMIT ${limit})`;
}
