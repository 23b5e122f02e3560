import {and, isNull} from 'drizzle-orm';
import {equalsAny} from '../../../db/bulkQueries.js';
import type {Queryable} from '../../../db/database.js';
import {
  credits,
  offers,
  seasons,
  titleDetails,
  titleFacts,
  titles,
  trendingTitles,
} from '../../../db/schema/catalog.js';
import {indexTitles} from '../../search/indexTitles.js';

/**
 * Keeps only the summary that users' lists show, because TMDB's terms forbid
 * keeping data that can no longer be refreshed. Ignores ids that are not stored.
 */
export async function markTitlesDeleted(
  transaction: Queryable,
  titleIds: string[],
  deletedAt: Date,
): Promise<void> {
  if (titleIds.length === 0) {
    return;
  }
  await transaction
    .update(titles)
    .set({deletedAt})
    .where(and(equalsAny(titles.id, titleIds), isNull(titles.deletedAt)));
  for (const table of [
    credits,
    offers,
    seasons,
    titleDetails,
    titleFacts,
    trendingTitles,
  ]) {
    await transaction.delete(table).where(equalsAny(table.titleId, titleIds));
  }
  await indexTitles(transaction, titleIds);
}
