import {and, between, desc, isNull, sql} from 'drizzle-orm';
import {titles} from '../../../db/schema/catalog.js';
import type {IsoDate} from '../../../time/brazilDate.js';
import type {CatalogContext} from '../catalogCache.js';
import {memoizePerDatabase} from '../../../db/memoizePerDatabase.js';
import {
  titleSummaryColumns,
  toTitleSummary,
  type TitleSummary,
} from '../titleSummary.js';
import type {ReleaseQuery} from './schemas.js';

interface ReleaseRange {
  startDate: IsoDate;
  endDate: IsoDate;
  limit: number;
  offset?: number;
  sort?: ReleaseQuery['sort'];
}

const getReleasesQuery = memoizePerDatabase(database =>
  database
    .select(titleSummaryColumns)
    .from(titles)
    .where(
      and(
        between(
          titles.releaseDateBR,
          sql.placeholder('startDate'),
          sql.placeholder('endDate'),
        ),
        isNull(titles.deletedAt),
      ),
    )
    .orderBy(
      sql`CASE WHEN ${sql.placeholder('sort')} = 'date' THEN ${titles.releaseDateBR} END`,
      desc(titles.popularity),
      titles.id,
    )
    .offset(sql.placeholder('offset'))
    .limit(sql.placeholder('limit'))
    .prepare('list_releases'),
);

/** Lists the Brazilian releases from `startDate` to `endDate` inclusive, by default the most popular first. */
export async function listReleasesBetween(
  {database, locale}: CatalogContext,
  range: ReleaseRange,
): Promise<TitleSummary[]> {
  const rows = await getReleasesQuery(database).execute({
    offset: 0,
    sort: 'popularity',
    ...range,
  });
  return rows.map(row => toTitleSummary(row, locale));
}
