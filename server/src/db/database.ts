import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import pg from 'pg';
import type {Logger} from 'pino';

const CONNECTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & {$client: pg.Pool};

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than this server's queries do.
    options: '-c jit=off',
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({err: error}, 'database connection lost');
  // An unhandled `error` event ends the process. The pool emits it for idle
  // clients only, so checked-out clients need their own listener.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return drizzle({client: pool, casing: 'snake_case'});
}
