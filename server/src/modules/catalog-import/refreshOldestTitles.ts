import {and, isNull} from 'drizzle-orm';
import {titles} from '../../db/schema/catalog.js';
import type {ImportContext} from './importContext.js';
import type {ImportResult} from './importInBatches.js';
import {importTitles} from './importTitles.js';
import {isStale, REFRESH_PERIOD_DAYS} from './refreshPeriod.js';

/** Refreshes a day's share of the catalog, oldest first, or every stale title if they are more. */
export async function refreshOldestTitles(
  context: ImportContext,
): Promise<ImportResult> {
  const {database, clock} = context;
  const isListed = isNull(titles.deletedAt);
  const titleCount = await database.$count(titles, isListed);
  const staleCount = await database.$count(
    titles,
    and(isListed, isStale(titles.fetchedAt, clock)),
  );
  const oldestTitles = await database
    .select({id: titles.id})
    .from(titles)
    .where(isListed)
    .orderBy(titles.fetchedAt)
    .limit(Math.max(staleCount, Math.ceil(titleCount / REFRESH_PERIOD_DAYS)));
  return importTitles(
    context,
    oldestTitles.map(({id}) => id),
  );
}
