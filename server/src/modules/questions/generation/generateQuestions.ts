import {inArray} from 'drizzle-orm';
import {chunk} from 'es-toolkit';
import {titles} from '../../../db/schema/catalog.js';
import type {JobContext} from '../../../jobs/job.js';
import {toBrazilDate} from '../../../time/brazilDate.js';
import {invalidateCatalogCache} from '../../catalog/catalogCache.js';
import {listEligibleTitleIds} from './eligibleTitles.js';
import {generateBatch} from './generateBatch.js';
import {loadTitleFacts, type TitleFacts} from './loadTitleFacts.js';
import {publishPracticePack} from './publishPracticePack.js';
import {markIneligibleQuestions} from './questionStore.js';
import {refreshQuestionPools} from './refreshQuestionPools.js';

const BATCH_SIZE = 100;

/** Synchronizes the bank with the catalog. Only three adjacent batches of titles are in memory at once. */
export async function generateQuestions({
  database,
  clock,
}: Pick<JobContext, 'database' | 'clock'>): Promise<{
  changedQuestionCount: number;
}> {
  const now = clock.getCurrentTime();
  const today = toBrazilDate(now);
  const idBatches = chunk(
    await listEligibleTitleIds(database, today),
    BATCH_SIZE,
  );
  const loadBatch = (batchIndex: number): Promise<TitleFacts[]> =>
    loadTitleFacts(
      database,
      inArray(titles.id, idBatches[batchIndex] ?? []),
      today,
    );

  let changedQuestionCount = await markIneligibleQuestions(database, today);
  let previousBatch: TitleFacts[] = [];
  let batch = await loadBatch(0);
  for (const batchIndex of idBatches.keys()) {
    const nextBatch = await loadBatch(batchIndex + 1);
    changedQuestionCount += await generateBatch(
      database,
      batch,
      [...previousBatch, ...batch, ...nextBatch],
      today,
    );
    previousBatch = batch;
    batch = nextBatch;
  }

  await refreshQuestionPools(database);
  await publishPracticePack(database, now);
  invalidateCatalogCache(database);
  return {changedQuestionCount};
}
