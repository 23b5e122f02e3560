import {
  boolean,
  customType,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

/** Compared byte by byte, whatever the database's collation is. */
const sortKey = customType<{data: string}>({
  dataType: () => 'text COLLATE "C"',
});

/** Each server builds its in-memory search index from the documents. */
const documentColumns = {
  fame: integer().notNull(),
  /** Every normalized spelling, as `o poderoso chefao|the godfather`. */
  names: text().notNull(),
};

export const titleDocuments = pgTable('title_documents', {
  id: text().primaryKey(),
  ...documentColumns,
});

export const personDocuments = pgTable('person_documents', {
  id: integer().primaryKey(),
  ...documentColumns,
});

/** At most one row, whose `revision` changes whenever the documents do. */
export const searchRevision = pgTable('search_revision', {
  id: boolean().primaryKey().default(true),
  revision: uuid().notNull(),
});

/** Serves lists with no search text. Each key ends with the title id, so it is unique. */
export const browseEntries = pgTable(
  'browse_entries',
  {
    id: text().primaryKey(),
    filterTokens: text().array().notNull(),
    fameKey: sortKey().notNull(),
    newestKey: sortKey().notNull(),
    oldestKey: sortKey().notNull(),
    ptNameKey: sortKey().notNull(),
    enNameKey: sortKey().notNull(),
    esNameKey: sortKey().notNull(),
  },
  table => [
    // With `fastupdate`, every read would also scan an unsorted list of recent insertions.
    index('browse_entries_filters')
      .using('gin', table.filterTokens)
      .with({fastupdate: 'off'}),
    index('browse_entries_fame').on(table.fameKey),
    index('browse_entries_newest').on(table.newestKey),
    index('browse_entries_oldest').on(table.oldestKey),
    index('browse_entries_pt_name').on(table.ptNameKey),
    index('browse_entries_en_name').on(table.enNameKey),
    index('browse_entries_es_name').on(table.esNameKey),
  ],
);
