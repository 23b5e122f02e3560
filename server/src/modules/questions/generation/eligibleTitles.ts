import {desc, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../../db/database.js';
import {titles} from '../../../db/schema/catalog.js';
import type {IsoDate} from '../../../time/brazilDate.js';

const MIN_WEIGHTED_VOTE_COUNT = 100;
const ANIMATION_GENRE_ID = 16;

// TMDB's voters underrepresent how well Brazil knows these titles.
const BRAZILIAN_VOTE_WEIGHT = 10;
const DRAMA_VOTE_WEIGHT = 5;
const SERIES_VOTE_WEIGHT = 2;

export const weightedVoteCount = sql<number>`${titles.voteCount} * CASE
  WHEN 'BR' = ANY(${titles.countryCodes}) AND ${titles.originalLanguage} = 'pt' THEN ${BRAZILIAN_VOTE_WEIGHT}
  WHEN ${titles.isDrama} THEN ${DRAMA_VOTE_WEIGHT}
  WHEN ${titles.type} = 'series' THEN ${SERIES_VOTE_WEIGHT}
  ELSE 1 END`;

export const isAnimation = sql<boolean>`${ANIMATION_GENRE_ID} = ANY(${titles.genreIds})`;

export function isEligibleTitle(today: IsoDate): SQL {
  return sql`(${titles.deletedAt} IS NULL AND ${titles.year} IS NOT NULL
    AND coalesce(${titles.releaseDate} <= ${today}, ${titles.year} < extract(year FROM ${today}::date))
    AND ${weightedVoteCount} >= ${MIN_WEIGHTED_VOTE_COUNT})`;
}

/** Sorts similar titles next to each other, so that a title's distractors are found near its index. */
export async function listEligibleTitleIds(
  queryable: Queryable,
  today: IsoDate,
): Promise<string[]> {
  const {rows} = await queryable.execute<{ids: string[] | null}>(sql`
    SELECT json_agg(id ORDER BY type, original_language, ${isAnimation}, year / 10, ${desc(weightedVoteCount)}, id) AS ids
    FROM titles WHERE ${isEligibleTitle(today)}
  `);
  return rows[0]?.ids ?? [];
}
