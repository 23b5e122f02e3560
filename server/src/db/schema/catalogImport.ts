import {boolean, date, integer, pgTable} from 'drizzle-orm/pg-core';

/** One row, written when an import finishes. */
export const catalogImportState = pgTable('catalog_import_state', {
  id: boolean().primaryKey().default(true),
  /** The `--limit` of the latest import; `sync-title-ids` applies it to each new export. */
  titleLimit: integer().notNull(),
  /** The first date whose change lists have not been applied. */
  changesStartDate: date().notNull(),
});
