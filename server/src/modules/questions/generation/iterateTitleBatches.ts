import {chunk} from 'es-toolkit';
import {equalsAny} from '../../../db/bulkQueries.js';
import type {Queryable} from '../../../db/database.js';
import {titles} from '../../../db/schema/catalog.js';
import type {IsoDate} from '../../../time/brazilDate.js';
import {listEligibleTitleIds} from './eligibleTitles.js';
import {loadTitleFacts, type TitleFacts} from './loadTitleFacts.js';

const BATCH_SIZE = 100;

interface TitleBatch {
  batch: TitleFacts[];
  /** The batch and its two adjacent batches. */
  nearbyTitles: TitleFacts[];
}

/** Loads each eligible title once, with similar titles in adjacent batches. */
export async function* iterateTitleBatches(
  queryable: Queryable,
  today: IsoDate,
): AsyncGenerator<TitleBatch> {
  const idBatches = chunk(
    await listEligibleTitleIds(queryable, today),
    BATCH_SIZE,
  );
  const loadBatch = (batchIndex: number): Promise<TitleFacts[]> =>
    loadTitleFacts(
      queryable,
      equalsAny(titles.id, idBatches[batchIndex] ?? []),
      today,
    );

  let previousBatch: TitleFacts[] = [];
  let batch = await loadBatch(0);
  for (const batchIndex of idBatches.keys()) {
    const nextBatch = await loadBatch(batchIndex + 1);
    yield {batch, nearbyTitles: [...previousBatch, ...batch, ...nextBatch]};
    previousBatch = batch;
    batch = nextBatch;
  }
}
