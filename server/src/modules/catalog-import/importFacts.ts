import {chunk} from 'es-toolkit';
import {pMapIterable, pMapSkip, pMapStop} from 'p-map';
import {upsertRows} from '../../db/bulkQueries.js';
import {titleFacts} from '../../db/schema/catalog.js';
import type {JobContext} from '../../jobs/job.js';
import {describeRequestError} from './http/requestErrors.js';
import type {ImportResult} from './importInBatches.js';
import {mapFacts, type FactsRecord} from './mappers/mapFacts.js';
import {fetchLabels, fetchStatements} from './wikidata/fetchStatements.js';

const BATCH_SIZE = 100;
const MAX_CONSECUTIVE_FAILURES = 2;

/** Fetches Wikidata's facts, one request at a time, while the previous batch is saved. A failure is logged and keeps the stored facts. */
export async function importFacts(
  context: JobContext,
  titleIds: string[],
): Promise<ImportResult> {
  let processedCount = 0;
  let consecutiveFailureCount = 0;
  const batches = pMapIterable(
    chunk(titleIds, BATCH_SIZE),
    async batchIds => {
      const records = await fetchFacts(context, batchIds);
      consecutiveFailureCount = records ? 0 : consecutiveFailureCount + 1;
      return consecutiveFailureCount === MAX_CONSECUTIVE_FAILURES
        ? pMapStop
        : (records ?? pMapSkip);
    },
    {concurrency: 1, backpressure: 2},
  );
  for await (const records of batches) {
    await saveFacts(context, records);
    processedCount += records.length;
  }
  return {processedCount, skippedCount: titleIds.length - processedCount};
}

async function fetchFacts(
  {catalogSources, logger}: JobContext,
  titleIds: string[],
): Promise<FactsRecord[] | null> {
  try {
    const statements = await fetchStatements(catalogSources, titleIds);
    const labels = await fetchLabels(catalogSources, statements);
    return mapFacts(titleIds, statements, labels);
  } catch (error) {
    logger.warn(
      {titleCount: titleIds.length, reason: describeRequestError(error)},
      'Wikidata query failed',
    );
    return null;
  }
}

async function saveFacts(
  {database, clock}: JobContext,
  records: FactsRecord[],
): Promise<void> {
  const fetchedAt = clock.getCurrentTime();
  await upsertRows(
    database,
    titleFacts,
    [titleFacts.titleId],
    records.map(record => ({fetchedAt, ...record})),
  );
}
