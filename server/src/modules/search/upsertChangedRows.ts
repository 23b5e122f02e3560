import {getTableColumns, sql} from 'drizzle-orm';
import {mapValues, snakeCase} from 'es-toolkit';
import {selectRows} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import type {browseEntries, DocumentTable} from '../../db/schema/search.js';

type IndexTable = DocumentTable | typeof browseEntries;

/** Skips rows that are already equal, because rewriting a row inserts each of its tokens again. */
export async function upsertChangedRows(
  database: Queryable,
  table: IndexTable,
  rows: IndexTable['$inferSelect'][],
): Promise<void> {
  await database
    .insert(table)
    .select(selectRows(table, rows))
    .onConflictDoUpdate({
      target: table.id,
      set: mapValues(
        getTableColumns(table),
        (_column, name) => sql`excluded.${sql.identifier(snakeCase(name))}`,
      ),
      setWhere: sql`${table} IS DISTINCT FROM excluded`,
    });
}
