import {integer, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {TITLE_TYPES} from './catalog.js';

// The `refresh-catalog-indexes` job derives these tables from `titles`, so
// that no request scans or counts the catalog.

const FACETS = ['genre', 'decade', 'country', 'drama', 'dramaCountry'] as const;

export const facetCounts = pgTable(
  'facet_counts',
  {
    facet: text({enum: FACETS}).notNull(),
    /** A genre id, a decade's first year or a country code; empty for `drama`. */
    value: text().notNull(),
    titleCount: integer().notNull(),
  },
  table => [primaryKey({columns: [table.facet, table.value]})],
);

export const rankedFranchises = pgTable('ranked_franchises', {
  /** Consecutive from 1, the most popular. */
  position: integer().primaryKey(),
  franchiseId: integer().notNull(),
  titleCount: integer().notNull(),
  startYear: integer(),
  endYear: integer(),
  backdropPath: text(),
});

/** The most voted titles of each genre, type and original language. */
export const recommendationCandidates = pgTable(
  'recommendation_candidates',
  {
    genreId: integer().notNull(),
    type: text({enum: TITLE_TYPES}).notNull(),
    originalLanguage: text().notNull(),
    titleId: text().notNull(),
    genreIds: integer().array().notNull(),
    voteCount: integer().notNull(),
  },
  table => [
    primaryKey({
      name: 'recommendation_candidates_pk',
      columns: [
        table.type,
        table.originalLanguage,
        table.genreId,
        table.titleId,
      ],
    }),
  ],
);
