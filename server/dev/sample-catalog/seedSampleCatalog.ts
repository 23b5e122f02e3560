import type {AppContext} from '../../src/context.js';
import {importCatalog} from '../../src/modules/catalog-import/importCatalog.js';
import {createImportContext} from '../../src/modules/catalog-import/importContext.js';
import {importFacts} from '../../src/modules/catalog-import/importFacts.js';
import {importPeople} from '../../src/modules/catalog-import/importPeople.js';
import {importTitles} from '../../src/modules/catalog-import/importTitles.js';
import {collectPeople} from '../fake-sources/collectPeople.js';
import {
  getFakeSourceConfig,
  startFakeSources,
} from '../fake-sources/startFakeSources.js';
import {loadSampleCatalog} from './loadSampleCatalog.js';
import {seedEditorialContent} from './seedEditorialContent.js';

/** Imports the sample catalog from the fake sources. A repeated run applies today's date and edits to the data files. */
export async function seedSampleCatalog({
  database,
  clock,
  logger,
}: Pick<AppContext, 'database' | 'clock' | 'logger'>): Promise<void> {
  const catalog = await loadSampleCatalog();
  const titleIds = catalog.titles.map(({id}) => id);
  const peopleByName = collectPeople(catalog.titles);
  const personIds = catalog.people.flatMap(
    ({name}) => peopleByName.get(name)?.id ?? [],
  );

  await seedEditorialContent(database, catalog, clock.getCurrentTime());
  const server = await startFakeSources(catalog, clock);
  try {
    const context = createImportContext({
      database,
      clock,
      logger,
      catalogSources: getFakeSourceConfig(server.url),
    });
    // `importCatalog` alone would skip the rows that an earlier run stored.
    await importTitles(context, titleIds);
    await Promise.all([
      importPeople(context, personIds),
      importFacts(context, titleIds),
    ]);
    await importCatalog(context, titleIds.length);
  } finally {
    await server.close();
  }
}
