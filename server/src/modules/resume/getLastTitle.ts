import {and, eq, isNull} from 'drizzle-orm';
import {titles} from '../../db/schema/catalog.js';
import {resumeStates} from '../../db/schema/library.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {
  titleSummaryColumns,
  toTitleSummary,
  type TitleSummary,
} from '../catalog/titleSummary.js';

export async function getLastTitle({
  database,
  userId,
  locale,
}: Pick<
  RequestContext,
  'database' | 'userId' | 'locale'
>): Promise<TitleSummary | null> {
  const [row] = await database
    .select(titleSummaryColumns)
    .from(resumeStates)
    .innerJoin(titles, eq(titles.id, resumeStates.lastTitleId))
    .where(and(eq(resumeStates.userId, userId), isNull(titles.deletedAt)));
  return row ? toTitleSummary(row, locale) : null;
}
