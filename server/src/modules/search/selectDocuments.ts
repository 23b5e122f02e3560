import {or, sql, type SQL} from 'drizzle-orm';
import {range} from 'es-toolkit';
import type {DocumentTable} from '../../db/schema/search.js';
import {getTier} from './getTier.js';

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

interface DocumentSelection {
  query: SQL;
  /**
   * Matches a superset of `query` with cheaper index lookups. Only the last tier
   * uses it: there, posting lists are long and rows are cheap to recheck.
   */
  relaxedQuery?: SQL;
  limit: SQL | number;
  /** Skips the tiers that hold only lower fames. */
  minFame?: number;
}

function listTiers(minFame = 0): number[] {
  return range(getTier(minFame) + 1);
}

/** The planner uses a tier's partial index only if `tier` is a literal. */
function matchTier(tier: number): SQL {
  return sql`tier = ${tier}`.inlineParams();
}

function selectByFame(
  table: DocumentTable,
  condition: SQL,
  limit: SQL | number,
): SQL {
  return sql`(SELECT id, fame, names FROM ${table} WHERE ${condition} ORDER BY fame DESC, id LIMIT ${limit})`;
}

/** Selects the `limit` most famous matches. A tier is read only if those before it leave room. */
export function selectDocuments(
  table: DocumentTable,
  {query, relaxedQuery, limit, minFame}: DocumentSelection,
): SQL {
  const tierQueries = listTiers(minFame).map(tier => {
    // `IS TRUE` keeps `query` out of the index condition.
    const matchesQuery =
      relaxedQuery && tier === getTier(0)
        ? sql`tokens @@ ${relaxedQuery} AND (tokens @@ ${query}) IS TRUE`
        : sql`tokens @@ ${query}`;
    return selectByFame(
      table,
      sql`${matchTier(tier)} AND ${matchesQuery}`,
      limit,
    );
  });
  return sql`(${sql.join(tierQueries, sql` UNION ALL `)} LIMIT ${limit})`;
}

/** Like `selectDocuments` for a query with few matches: one scan of all tiers starts faster than a scan of each. */
export function selectWholeNameDocuments(
  table: DocumentTable,
  {query, limit}: Pick<DocumentSelection, 'query' | 'limit'>,
): SQL {
  return selectByFame(
    table,
    sql`${or(...listTiers().map(matchTier))} AND tokens @@ ${query}`,
    limit,
  );
}
