import pg from 'pg';

const LOGIN_FIX =
  'PostgreSQL refused the login. Set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE in the environment or in server/.env.';

/** Keyed by SQLSTATE or by Node's system error code. */
const FIXES_BY_ERROR_CODE: Record<string, string> = {
  ECONNREFUSED:
    'PostgreSQL is not accepting connections. Start it, or set DATABASE_URL to its address.',
  ENOTFOUND:
    'The PostgreSQL host name does not resolve. Correct the host in DATABASE_URL.',
  '28000': LOGIN_FIX,
  '28P01': LOGIN_FIX,
  '3D000':
    'The database in DATABASE_URL does not exist. Create it with `createdb NAME`.',
  '42P01': 'The database in DATABASE_URL has no tables. Run `npm run migrate`.',
  '42501':
    'The role in DATABASE_URL may not create databases. As a superuser, run `ALTER ROLE name CREATEDB`.',
};

export function describeDatabaseError(error: unknown): string {
  const {code = '', message} = error as NodeJS.ErrnoException;
  return (
    FIXES_BY_ERROR_CODE[code] ??
    `Cannot use PostgreSQL (${message}). Check DATABASE_URL.`
  );
}

/** Runs `operation` on a connection of its own. */
export async function useConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Exits with one message that names the fix when the database cannot be used. */
export async function checkDatabaseOrExit(
  databaseUrl: string,
  probeQuery = 'SELECT 1',
): Promise<void> {
  try {
    await useConnection(databaseUrl, client => client.query(probeQuery));
  } catch (error) {
    console.error(describeDatabaseError(error));
    process.exit(1);
  }
}
