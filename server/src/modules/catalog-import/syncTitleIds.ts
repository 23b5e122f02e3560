import {catalogImportState} from '../../db/schema/catalogImport.js';
import {findPendingTitleIds} from './findPendingTitleIds.js';
import type {ImportContext} from './importContext.js';
import type {ImportResult} from './importInBatches.js';
import {importTitles} from './importTitles.js';

/** Imports the titles that entered the import's limit, and checks those that left the exports. */
export async function syncTitleIds(
  context: ImportContext,
): Promise<ImportResult | undefined> {
  const [state] = await context.database.select().from(catalogImportState);
  if (!state) {
    context.logger.warn('no import has finished; run `npm run import:catalog`');
    return undefined;
  }
  const {missingIds, unlistedIds} = await findPendingTitleIds(
    context,
    state.titleLimit,
  );
  return importTitles(context, [...missingIds, ...unlistedIds]);
}
