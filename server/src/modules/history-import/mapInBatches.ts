import {setImmediate} from 'node:timers/promises';
import {chunk} from 'es-toolkit';

const BATCH_SIZE = 200;

/** Yields to the event loop before each batch, so that a large import does not delay other users' timed answers. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    await setImmediate();
    results.push(...batch.map(mapItem));
  }
  return results;
}
