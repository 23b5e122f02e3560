import {randomUUID} from 'node:crypto';
import type {Queryable} from '../../db/database.js';
import {searchRevision} from '../../db/schema/search.js';

/** Makes every server rebuild its search index after the transaction commits. */
export async function updateSearchRevision(database: Queryable): Promise<void> {
  const revision = randomUUID();
  await database
    .insert(searchRevision)
    .values({revision})
    .onConflictDoUpdate({target: searchRevision.id, set: {revision}});
}

export async function readSearchRevision(
  database: Queryable,
): Promise<string | null> {
  const [row] = await database.select().from(searchRevision);
  return row?.revision ?? null;
}
