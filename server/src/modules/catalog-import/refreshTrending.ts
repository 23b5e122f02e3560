import {difference, uniq} from 'es-toolkit';
import {trendingTitles} from '../../db/schema/catalog.js';
import type {ImportContext} from './importContext.js';
import {importTitles} from './importTitles.js';
import {filterStoredTitleIds} from './storage/filterStoredTitleIds.js';
import {runCatalogTransaction} from './storage/runCatalogTransaction.js';
import {trendingSchema} from './tmdb/resourceSchemas.js';
import {formatTitleId} from './tmdb/titleIds.js';

/** Replaces the trending list and imports its missing titles. An empty response keeps the stored list. */
export async function refreshTrending(context: ImportContext): Promise<void> {
  const {database, tmdb} = context;
  const trending = await tmdb.fetchResource(
    'trending/all/week',
    trendingSchema,
  );
  const titleIds = uniq(
    (trending?.results ?? []).map(({id, media_type}) =>
      formatTitleId(media_type === 'tv' ? 'series' : 'movie', id),
    ),
  );
  await importTitles(
    context,
    difference(titleIds, await filterStoredTitleIds(database, titleIds)),
  );

  await runCatalogTransaction(database, async transaction => {
    const storedIds = await filterStoredTitleIds(transaction, titleIds);
    if (storedIds.length > 0) {
      await transaction.delete(trendingTitles);
      await transaction
        .insert(trendingTitles)
        .values(
          storedIds.map((titleId, index) => ({titleId, position: index + 1})),
        );
    }
  });
}
