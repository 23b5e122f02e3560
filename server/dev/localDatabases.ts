import pg from 'pg';
import {databaseConfigSchema, loadConfig} from '../src/config.js';
import {describeDatabaseError, useConnection} from '../src/db/checkDatabase.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/matine';
const UNDEFINED_DATABASE_CODE = '3D000';

/** Returns `DATABASE_URL` or its development default, with another database name if one is given. */
export function getLocalDatabaseUrl(databaseName?: string): string {
  const {DATABASE_URL = DEFAULT_DATABASE_URL} = loadConfig(
    databaseConfigSchema.partial(),
  );
  return databaseName
    ? replaceDatabaseName(DATABASE_URL, databaseName)
    : DATABASE_URL;
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  try {
    await useConnection(replaceDatabaseName(databaseUrl, 'postgres'), client =>
      client.query(statement),
    );
  } catch (error) {
    throw new Error(describeDatabaseError(error), {cause: error});
  }
}

/** On failure, throws an error whose message names the fix. */
export async function createDatabaseIfAbsent(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  try {
    await useConnection(databaseUrl, client => client.query('SELECT 1'));
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNDEFINED_DATABASE_CODE) {
      throw new Error(describeDatabaseError(error), {cause: error});
    }
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)}`,
  );
}
