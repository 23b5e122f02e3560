import {sum} from 'es-toolkit';
import pMap from 'p-map';
import type {JobContext} from '../../../jobs/job.js';
import {toBrazilDate} from '../../../time/brazilDate.js';
import {invalidateCatalogCache} from '../../catalog/catalogCache.js';
import {generateBatch} from './generateBatch.js';
import {iterateTitleBatches} from './iterateTitleBatches.js';
import {publishPracticePack} from './publishPracticePack.js';
import {markIneligibleQuestions} from './questionStore.js';
import {refreshQuestionPools} from './refreshQuestionPools.js';

/** Node composes one batch while PostgreSQL reads or writes the others. */
const BATCH_CONCURRENCY = 3;

/** Synchronizes the bank with the catalog. Only a few adjacent batches of titles are in memory at once. */
export async function generateQuestions({
  database,
  clock,
}: Pick<JobContext, 'database' | 'clock'>): Promise<{
  changedQuestionCount: number;
}> {
  const now = clock.getCurrentTime();
  const today = toBrazilDate(now);
  const ineligibleCount = await markIneligibleQuestions(database, today);
  const changedCounts = await pMap(
    iterateTitleBatches(database, today),
    ({batch, nearbyTitles}) =>
      generateBatch(database, batch, nearbyTitles, today),
    {concurrency: BATCH_CONCURRENCY},
  );

  await refreshQuestionPools(database);
  await publishPracticePack(database, now);
  invalidateCatalogCache(database);
  return {changedQuestionCount: ineligibleCount + sum(changedCounts)};
}
