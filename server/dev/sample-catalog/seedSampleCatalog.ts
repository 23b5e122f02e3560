import type {AppContext} from '../../src/context.js';
import {importCatalog} from '../../src/modules/catalog-import/importCatalog.js';
import {createImportContext} from '../../src/modules/catalog-import/importContext.js';
import {importTitles} from '../../src/modules/catalog-import/importTitles.js';
import {
  getFakeSourceConfig,
  startFakeSources,
} from '../fake-sources/startFakeSources.js';
import {loadSampleCatalog} from './loadSampleCatalog.js';
import {seedEditorialContent} from './seedEditorialContent.js';

/**
 * Imports the sample catalog from the fake sources. A repeated run adds new
 * titles and refreshes the rows that are dated relative to today.
 */
export async function seedSampleCatalog({
  database,
  clock,
  logger,
}: Pick<AppContext, 'database' | 'clock' | 'logger'>): Promise<void> {
  const catalog = await loadSampleCatalog();
  const inventedTitleIds = catalog.titles
    .filter(title => title.releaseOffsetDays !== undefined)
    .map(({id}) => id);

  await seedEditorialContent(database, catalog, clock.getCurrentTime());
  const server = await startFakeSources(catalog, clock);
  try {
    const context = createImportContext({
      database,
      clock,
      logger,
      catalogSources: getFakeSourceConfig(server.url),
    });
    await importTitles(context, inventedTitleIds);
    await importCatalog(context, catalog.titles.length);
  } finally {
    await server.close();
  }
}
