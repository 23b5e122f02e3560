import {eq, isNull, sql} from 'drizzle-orm';
import {uniqBy} from 'es-toolkit';
import {titles, trendingTitles} from '../../db/schema/catalog.js';
import type {CatalogContext} from './catalogCache.js';
import {
  titleSummaryColumns,
  toTitleSummary,
  type TitleSummary,
} from './titleSummary.js';

const TRENDING_TITLE_COUNT = 18;

/** The most popular titles complete the list when too few are trending. */
export async function listTrendingTitles({
  database,
  locale,
}: CatalogContext): Promise<TitleSummary[]> {
  const [trendingRows, popularRows] = await Promise.all([
    database
      .select(titleSummaryColumns)
      .from(trendingTitles)
      .innerJoin(titles, eq(titles.id, trendingTitles.titleId))
      .where(isNull(titles.deletedAt))
      .orderBy(trendingTitles.position)
      .limit(TRENDING_TITLE_COUNT),
    database
      .select(titleSummaryColumns)
      .from(titles)
      .where(isNull(titles.deletedAt))
      // The order must equal that of the `titles_popularity` index.
      .orderBy(sql`${titles.popularity} DESC NULLS LAST`, titles.id)
      .limit(TRENDING_TITLE_COUNT),
  ]);
  return uniqBy([...trendingRows, ...popularRows], row => row.id)
    .slice(0, TRENDING_TITLE_COUNT)
    .map(row => toTitleSummary(row, locale));
}
