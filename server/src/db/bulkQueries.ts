import {getTableColumns, sql, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import {mapValues, omitBy} from 'es-toolkit';
import type {Queryable} from './database.js';

// A statement takes at most 65,535 parameters, so these bind a whole list as one.

export function equalsAny(column: PgColumn, values: (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Returns a SELECT of `rows` in the table's column order, for `insert().select()`. */
export function selectRows<Table extends PgTable>(
  table: Table,
  rows: Table['$inferSelect'][],
): SQL {
  const columnDefinitions = Object.entries<PgColumn>(
    getTableColumns(table),
  ).map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)})
    as input(${sql.join(columnDefinitions, sql`, `)})`;
}

/**
 * Inserts `rows` in one statement, replacing the stored rows that have the same
 * key. An equal row is skipped, because rewriting it can add index entries.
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
  const valueColumns = omitBy(getTableColumns<PgTable>(table), column =>
    keyColumns.includes(column),
  );
  await queryable
    .insert<PgTable>(table)
    .select(selectRows(table, rows))
    .onConflictDoUpdate({
      target: keyColumns,
      set: mapValues(
        valueColumns,
        (_column, key) => sql`excluded.${sql.identifier(toSnakeCase(key))}`,
      ),
      setWhere: sql`${table} IS DISTINCT FROM excluded`,
    });
}
