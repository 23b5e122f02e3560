import {and, eq, isNull, sql} from 'drizzle-orm';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {titles} from '../../db/schema/catalog.js';
import {resumeStates} from '../../db/schema/library.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {
  titleSummaryColumns,
  toTitleSummary,
  type TitleSummary,
} from '../catalog/titleSummary.js';

const getLastTitleQuery = memoizePerDatabase(database =>
  database
    .select(titleSummaryColumns)
    .from(resumeStates)
    .innerJoin(titles, eq(titles.id, resumeStates.lastTitleId))
    .where(
      and(
        eq(resumeStates.userId, sql.placeholder('userId')),
        isNull(titles.deletedAt),
      ),
    )
    .prepare('get_last_title'),
);

export async function getLastTitle({
  database,
  userId,
  locale,
}: Pick<
  RequestContext,
  'database' | 'userId' | 'locale'
>): Promise<TitleSummary | null> {
  const [row] = await getLastTitleQuery(database).execute({userId});
  return row ? toTitleSummary(row, locale) : null;
}
