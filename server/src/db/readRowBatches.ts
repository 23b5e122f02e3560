import type {Query} from 'drizzle-orm';
import Cursor from 'pg-cursor';
import type {Database} from './database.js';

const BATCH_SIZE = 1000;

/**
 * Reads a result that is too large to hold, or to process without yielding to the event loop.
 * The rows' keys are the SQL column names.
 */
export async function* readRowBatches<Row>(
  database: Database,
  query: Query,
): AsyncGenerator<Row[]> {
  const client = await database.$client.connect();
  try {
    const cursor = client.query(new Cursor<Row>(query.sql, query.params));
    let rows = await cursor.read(BATCH_SIZE);
    while (rows.length > 0) {
      yield rows;
      rows = await cursor.read(BATCH_SIZE);
    }
  } finally {
    // Closing the connection also closes a cursor that was not read to its end.
    client.release(true);
  }
}
