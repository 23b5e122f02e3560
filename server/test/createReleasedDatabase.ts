import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../src/db/migrateDatabase.js';
import {createUnmigratedDatabase, type TestDatabase} from './testDatabase.js';

/** Creates a database as the release with the first `migrationCount` migrations left it. */
export async function createReleasedDatabase(
  migrationCount: number,
): Promise<TestDatabase> {
  const directory = await mkdtemp(join(tmpdir(), 'matine-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, {recursive: true});
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries = journal.entries.slice(0, migrationCount);
  await writeFile(journalPath, JSON.stringify(journal));

  const testDatabase = await createUnmigratedDatabase();
  await migrateDatabase(testDatabase.database, directory);
  await rm(directory, {recursive: true});
  return testDatabase;
}
