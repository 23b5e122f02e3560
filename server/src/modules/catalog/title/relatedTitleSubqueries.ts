import {sql} from 'drizzle-orm';
import {credits, people} from '../../../db/schema/catalog.js';
import {selectJsonArray} from '../../../db/selectJsonArray.js';
import {titleSummaryColumns} from '../titleSummary.js';

const MAX_DIRECTOR_TITLE_COUNT = 4;
const MAX_GENRE_TITLE_COUNT = 16;
/** Added to the genres' Jaccard similarity, which ranges from 0 to 1. */
const SAME_LANGUAGE_BONUS = 0.3;

/** Needs `franchises` in the outer query. */
export const franchiseTitles = selectJsonArray(
  titleSummaryColumns,
  sql`FROM titles
    WHERE titles.franchise_id = franchises.id AND titles.deleted_at IS NULL
    ORDER BY titles.year, titles.release_date, titles.id`,
);

/** Excludes the title's own franchise. Needs the `titleId` placeholder. */
export const directorTitles = selectJsonArray(
  {...titleSummaryColumns, personName: people.name, role: credits.role},
  sql`FROM credits AS source_credits
    JOIN people ON people.id = source_credits.person_id
    JOIN credits ON credits.person_id = people.id
    JOIN titles ON titles.id = credits.title_id
    WHERE source_credits.title_id = ${sql.placeholder('titleId')}
      AND source_credits.role IN ('director', 'creator')
      AND credits.role IN ('director', 'creator')
      AND titles.id <> source_credits.title_id
      AND (titles.franchise_id = franchises.id) IS NOT TRUE
      AND titles.deleted_at IS NULL
    ORDER BY titles.vote_count DESC, titles.id, people.id
    LIMIT ${MAX_DIRECTOR_TITLE_COUNT}`,
);

/** English candidates complete the list for a language with few titles. Needs the `titleId` placeholder. */
export const genreTitles = selectJsonArray(
  {...titleSummaryColumns, genreIds: sql<number[]>`titles.genre_ids`},
  sql`FROM (
      SELECT DISTINCT candidates.title_id, candidates.vote_count,
        shared.genre_count / (cardinality(candidates.genre_ids || source.genre_ids) - shared.genre_count)
          + (candidates.original_language = source.original_language)::int * ${SAME_LANGUAGE_BONUS}::real AS score
      FROM titles AS source
      JOIN recommendation_candidates AS candidates
        ON candidates.type = source.type
        AND candidates.original_language = ANY (ARRAY[source.original_language, 'en'])
        AND candidates.genre_id = ANY (source.genre_ids)
      CROSS JOIN LATERAL (
        SELECT count(*)::real AS genre_count
        FROM unnest(candidates.genre_ids) AS shared_id
        WHERE shared_id = ANY (source.genre_ids)
      ) AS shared
      WHERE source.id = ${sql.placeholder('titleId')} AND candidates.title_id <> source.id
      ORDER BY score DESC, candidates.vote_count DESC, candidates.title_id
      LIMIT ${MAX_GENRE_TITLE_COUNT}
    ) AS similar_titles
    JOIN titles ON titles.id = similar_titles.title_id AND titles.deleted_at IS NULL
    ORDER BY similar_titles.score DESC, similar_titles.vote_count DESC, titles.id`,
);
