import {sql} from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  pgTable,
  smallint,
  text,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

/**
 * The lowest fame of each tier. Tiers are indexed separately and read in order,
 * so a common word fills its page before it reaches the many obscure rows.
 */
export const TIER_MIN_FAMES = [4000, 400, 60, 0];

const tsvector = customType<{data: string}>({dataType: () => 'tsvector'});

/** Compared byte by byte, whatever the database's collation is. */
const sortKey = customType<{data: string}>({
  dataType: () => 'text COLLATE "C"',
});

// With `fastupdate`, every search would also scan an unsorted list of recent insertions.
const GIN_OPTIONS = {fastupdate: 'off'};

const documentColumns = {
  fame: integer().notNull(),
  tier: smallint().notNull(),
  /** Every normalized spelling, as `| o poderoso chefao | the godfather |`. */
  names: text().notNull(),
  tokens: tsvector().notNull(),
};

function createTierIndexes(
  tableName: string,
  table: Record<'tier' | 'tokens', ExtraConfigColumn>,
): IndexBuilder[] {
  return TIER_MIN_FAMES.map((_minFame, tier) =>
    index(`${tableName}_tier_${tier}`)
      .using('gin', table.tokens)
      .with(GIN_OPTIONS)
      .where(sql`${table.tier} = ${tier}`.inlineParams()),
  );
}

export const titleDocuments = pgTable(
  'title_documents',
  {id: text().primaryKey(), ...documentColumns},
  table => createTierIndexes('title_documents', table),
);

export const personDocuments = pgTable(
  'person_documents',
  {id: integer().primaryKey(), ...documentColumns},
  table => createTierIndexes('person_documents', table),
);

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
    index('browse_entries_filters')
      .using('gin', table.filterTokens)
      .with(GIN_OPTIONS),
    index('browse_entries_fame').on(table.fameKey),
    index('browse_entries_newest').on(table.newestKey),
    index('browse_entries_oldest').on(table.oldestKey),
    index('browse_entries_pt_name').on(table.ptNameKey),
    index('browse_entries_en_name').on(table.enNameKey),
    index('browse_entries_es_name').on(table.esNameKey),
  ],
);

export type DocumentTable = typeof titleDocuments | typeof personDocuments;
