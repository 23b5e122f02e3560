import {sql} from 'drizzle-orm';
import type {Database, Queryable} from '../../../db/database.js';

/** Serializes catalog writes: concurrent batches share people and services, and would deadlock. */
export function runCatalogTransaction(
  database: Database,
  operation: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.execute(
      sql`SELECT pg_advisory_xact_lock(hashtext('catalog-import'))`,
    );
    await operation(transaction);
  });
}
