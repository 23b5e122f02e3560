import {sql} from 'drizzle-orm';
import type {Database} from '../../../db/database.js';
import {
  facetCounts,
  rankedFranchises,
  recommendationCandidates,
} from '../../../db/schema/catalogIndexes.js';
import {invalidateCatalogCache} from '../catalogCache.js';

const MIN_FRANCHISE_TITLE_COUNT = 2;
const CANDIDATES_PER_GENRE = 40;

const INSERT_FACET_COUNTS = sql`
  INSERT INTO facet_counts (facet, value, title_count)
  SELECT facet, value, count(*)
  FROM titles, LATERAL (
    SELECT 'genre', unnest(genre_ids)::text
    UNION ALL SELECT 'decade', (year / 10 * 10)::text WHERE year IS NOT NULL
    UNION ALL SELECT 'country', unnest(country_codes)
    UNION ALL SELECT 'drama', '' WHERE is_drama
    UNION ALL SELECT 'dramaCountry', unnest(country_codes) WHERE is_drama
  ) AS facets (facet, value)
  WHERE deleted_at IS NULL
  GROUP BY facet, value`;

const INSERT_RANKED_FRANCHISES = sql`
  INSERT INTO ranked_franchises
    (position, franchise_id, title_count, start_year, end_year, backdrop_path)
  SELECT
    row_number() OVER (ORDER BY sum(titles.popularity) DESC, franchises.id),
    franchises.id, count(*), min(titles.year), max(titles.year),
    coalesce(franchises.backdrop_path, min(titles.backdrop_path))
  FROM franchises JOIN titles ON titles.franchise_id = franchises.id
  WHERE titles.deleted_at IS NULL
  GROUP BY franchises.id
  HAVING count(*) >= ${MIN_FRANCHISE_TITLE_COUNT}`;

const INSERT_RECOMMENDATION_CANDIDATES = sql`
  INSERT INTO recommendation_candidates
    (genre_id, type, original_language, title_id, genre_ids, vote_count)
  SELECT genre_id, type, original_language, id, genre_ids, vote_count
  FROM (
    SELECT *, row_number() OVER (
      PARTITION BY genre_id, type, original_language
      ORDER BY vote_count DESC, popularity DESC, id
    ) AS position
    FROM titles, unnest(genre_ids) AS genre_id
    WHERE deleted_at IS NULL
  ) AS ranked_titles
  WHERE position <= ${CANDIDATES_PER_GENRE}
  ON CONFLICT DO NOTHING`;

const DERIVED_TABLES = [
  {table: facetCounts, insertStatement: INSERT_FACET_COUNTS},
  {table: rankedFranchises, insertStatement: INSERT_RANKED_FRANCHISES},
  {
    table: recommendationCandidates,
    insertStatement: INSERT_RECOMMENDATION_CANDIDATES,
  },
];

/** Readers see the previous rows until the transaction commits. */
export async function refreshCatalogIndexes({
  database,
}: {
  database: Database;
}): Promise<void> {
  await database.transaction(async transaction => {
    for (const {table, insertStatement} of DERIVED_TABLES) {
      // This lock mode blocks a concurrent refresh and allows reads.
      await transaction.execute(sql`LOCK TABLE ${table} IN EXCLUSIVE MODE`);
      await transaction.delete(table);
      await transaction.execute(insertStatement);
      await transaction.execute(sql`ANALYZE ${table}`);
    }
  });
  invalidateCatalogCache(database);
}
