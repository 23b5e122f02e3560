import type {TestProject} from 'vitest/node';
import {dropDatabase} from '../dev/localDatabases.js';
import {createTestDatabase} from './testDatabase.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

/** Vitest's global setup. Copying a migrated database is faster than migrating one per file. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const {database, name, url} = await createTestDatabase();
  // PostgreSQL copies only a database that has no connections.
  await database.$client.end();
  project.provide('templateName', name);
  return () => dropDatabase(url);
}
