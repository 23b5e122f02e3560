import {getTableColumns, sql} from 'drizzle-orm';
import {chunk, mapValues, snakeCase} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import type {browseEntries, DocumentTable} from '../../db/schema/search.js';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

type IndexTable = DocumentTable | typeof browseEntries;

/** Skips rows that are already equal, because rewriting a row inserts each of its tokens again. */
export async function upsertChangedRows(
  database: Queryable,
  table: IndexTable,
  rows: IndexTable['$inferInsert'][],
): Promise<void> {
  const newValues = mapValues(
    getTableColumns(table),
    (_column, name) => sql`excluded.${sql.identifier(snakeCase(name))}`,
  );
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await database
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({
        target: table.id,
        set: newValues,
        setWhere: sql`${table} IS DISTINCT FROM excluded`,
      });
  }
}
