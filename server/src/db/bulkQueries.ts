import {
  getTableColumns,
  getTableName,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import {mapValues, memoize, omitBy} from 'es-toolkit';
import type {Queryable} from './database.js';
import {memoizePerDatabase} from './memoizePerDatabase.js';

// A statement takes at most 65,535 parameters, so these bind a whole list as one.

export function equalsAny(column: PgColumn, values: (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * Returns a SELECT of `rows` in the table's column order, for `insert().select()`.
 * A placeholder's value is the rows as JSON.
 */
export function selectRows<Table extends PgTable>(
  table: Table,
  rows: Table['$inferSelect'][] | Placeholder,
): SQL {
  const json = Array.isArray(rows) ? JSON.stringify(rows) : rows;
  const columnDefinitions = Object.entries<PgColumn>(
    getTableColumns(table),
  ).map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${json})
    as input(${sql.join(columnDefinitions, sql`, `)})`;
}

const getUpsertQueryFactory = memoize(
  ({table, keyColumns}: {table: PgTable; keyColumns: PgColumn[]}) => {
    const valueColumns = omitBy(getTableColumns<PgTable>(table), column =>
      keyColumns.includes(column),
    );
    return memoizePerDatabase(database =>
      database
        .insert<PgTable>(table)
        .select(selectRows(table, sql.placeholder('rows')))
        .onConflictDoUpdate({
          target: keyColumns,
          set: mapValues(
            valueColumns,
            (_column, key) => sql`excluded.${sql.identifier(toSnakeCase(key))}`,
          ),
          setWhere: sql`${table} IS DISTINCT FROM excluded`,
        })
        .prepare(`upsert_${getTableName(table)}`),
    );
  },
  {getCacheKey: ({table}) => table},
);

/**
 * Inserts `rows` in one statement, replacing the stored rows that have the same
 * key. An equal row is skipped, because rewriting it can add index entries.
 *
 * @param keyColumns The table's primary key.
 */
export async function upsertRows<Table extends PgTable>(
  queryable: Queryable,
  table: Table,
  keyColumns: PgColumn[],
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const getQuery = getUpsertQueryFactory({table, keyColumns});
  await getQuery(queryable).execute({rows: JSON.stringify(rows)});
}
