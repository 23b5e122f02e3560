import {upsertRows} from '../../db/bulkQueries.js';
import {franchises} from '../../db/schema/catalog.js';
import type {ImportContext} from './importContext.js';
import {importInBatches, type ImportResult} from './importInBatches.js';
import {mapFranchise} from './mappers/mapFranchise.js';
import {isStale} from './refreshPeriod.js';
import {runCatalogTransaction} from './storage/runCatalogTransaction.js';
import {collectionSchema} from './tmdb/resourceSchemas.js';

/** Fetches the translated names of new and stale franchises. */
export async function refreshFranchises({
  database,
  clock,
  logger,
  tmdb,
}: ImportContext): Promise<ImportResult> {
  const staleFranchises = await database
    .select({id: franchises.id})
    .from(franchises)
    .where(isStale(franchises.fetchedAt, clock));
  return importInBatches(logger, {
    recordType: 'franchise',
    ids: staleFranchises.map(({id}) => id),
    fetchRecord: id =>
      tmdb.fetchResource(`collection/${id}`, collectionSchema, {
        language: 'en-US',
        append_to_response: 'translations',
      }),
    saveRecords: collectionsById =>
      runCatalogTransaction(database, async transaction => {
        const rows = [...collectionsById].flatMap(([id, collection]) =>
          collection
            ? {
                ...mapFranchise(collection),
                id,
                fetchedAt: clock.getCurrentTime(),
              }
            : [],
        );
        await upsertRows(transaction, franchises, [franchises.id], rows);
      }),
  });
}
