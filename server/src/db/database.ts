import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import pg from 'pg';
import type {Logger} from 'pino';

const CONNECTION_TIMEOUT_MS = 30_000;
const DRIZZLE_OPTIONS = {casing: 'snake_case'} as const;

const SESSION_OPTIONS = [
  // JIT compilation takes longer than this server's queries do.
  '-c jit=off',
  // By default, an instance whose host loses power keeps its locks for two hours.
  '-c tcp_keepalives_idle=15',
  '-c tcp_keepalives_interval=5',
  '-c tcp_keepalives_count=3',
];

export type Database = NodePgDatabase & {$client: pg.Pool};

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/**
 * On a pool, Drizzle's `transaction` never releases a client whose BEGIN fails,
 * so each PostgreSQL restart under load would shrink the pool permanently.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (operation, config) => {
    const client = await pool.connect();
    const database =
      databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    databasesByClient.set(client, database);
    try {
      return await database.transaction(operation, config);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS.join(' '),
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({err: error}, 'database connection lost');
  // An unhandled `error` event ends the process. The pool emits it for idle
  // clients only, so checked-out clients need their own listener.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), {
    transaction: createTransactionRunner(pool),
  });
}
