import {chunk, groupBy} from 'es-toolkit';
import {pMapIterable} from 'p-map';
import type {Logger} from 'pino';
import {describeRequestError} from './http/requestErrors.js';
import {TmdbAccessError} from './tmdb/createTmdbClient.js';

const BATCH_SIZE = 100;

export interface ImportResult {
  processedCount: number;
  skippedCount: number;
}

interface BatchImport<Id, Value> {
  recordType: string;
  ids: Id[];
  fetchRecord(id: Id): Promise<Value>;
  saveRecords(recordsById: Map<Id, Value>): Promise<void>;
  reportProgress?(recordCount: number): void;
}

/** Saves batches in order, each while the next is fetched. A record that fails to fetch is logged and skipped. */
export async function importInBatches<Id, Value>(
  logger: Logger,
  batchImport: BatchImport<Id, Value>,
): Promise<ImportResult> {
  let processedCount = 0;
  const batches = pMapIterable(
    chunk(batchImport.ids, BATCH_SIZE),
    async ids => ({
      ids,
      recordsById: await fetchBatch(logger, {...batchImport, ids}),
    }),
    {concurrency: 1},
  );
  for await (const {ids, recordsById} of batches) {
    await batchImport.saveRecords(recordsById);
    processedCount += recordsById.size;
    batchImport.reportProgress?.(ids.length);
  }
  return {
    processedCount,
    skippedCount: batchImport.ids.length - processedCount,
  };
}

async function fetchBatch<Id, Value>(
  logger: Logger,
  {recordType, ids, fetchRecord}: BatchImport<Id, Value>,
): Promise<Map<Id, Value>> {
  const failures: {id: Id; reason: string}[] = [];
  const entries = await Promise.all(
    ids.map(async (id): Promise<[Id, Value][]> => {
      try {
        return [[id, await fetchRecord(id)]];
      } catch (error) {
        if (error instanceof TmdbAccessError) {
          throw error;
        }
        failures.push({id, reason: describeRequestError(error)});
        return [];
      }
    }),
  );
  for (const [reason, group] of Object.entries(
    groupBy(failures, failure => failure.reason),
  )) {
    logger.warn(
      {recordType, ids: group.map(({id}) => id), reason},
      'records skipped',
    );
  }
  return new Map(entries.flat());
}
