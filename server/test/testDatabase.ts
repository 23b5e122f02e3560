import {randomBytes} from 'node:crypto';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getLocalDatabaseUrl,
} from '../dev/localDatabases.js';
import {useConnection} from '../src/db/checkDatabase.js';
import {connectDatabase, type Database} from '../src/db/database.js';
import {migrateDatabase} from '../src/db/migrateDatabase.js';
import {createLogger} from '../src/logger.js';

export interface TestDatabase {
  database: Database;
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a database with a random name on the server in `DATABASE_URL`. */
export async function createUnmigratedDatabase(
  templateName?: string,
): Promise<TestDatabase> {
  const name = `matine_test_${randomBytes(6).toString('hex')}`;
  const url = getLocalDatabaseUrl(name);
  await createDatabaseIfAbsent(url, templateName);
  await useConnection(url, client =>
    client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`),
  );
  const database = connectDatabase(url, createLogger('silent'));
  return {
    database,
    name,
    url,
    drop: async () => {
      await database.$client.end();
      await dropDatabase(url);
    },
  };
}

export async function createTestDatabase(
  templateName?: string,
): Promise<TestDatabase> {
  const testDatabase = await createUnmigratedDatabase(templateName);
  await migrateDatabase(testDatabase.database);
  return testDatabase;
}

/** One statement defers foreign key checks to its end, and is much faster than TRUNCATE. */
export async function deleteAllRows({$client: pool}: Database): Promise<void> {
  const {rows} = await pool.query<{tablename: string}>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const deletions = rows.map(
    ({tablename}) => `deleted_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await pool.query({
    name: 'delete_all_rows',
    text: `WITH ${deletions.join(', ')} SELECT 1`,
  });
}
