import {and, isNotNull} from 'drizzle-orm';
import {equalsAny} from '../../db/bulkQueries.js';
import {people, TITLE_TYPES} from '../../db/schema/catalog.js';
import {catalogImportState} from '../../db/schema/catalogImport.js';
import {addDays, toBrazilDate} from '../../time/brazilDate.js';
import type {ImportContext} from './importContext.js';
import type {ImportResult} from './importInBatches.js';
import {importPeople} from './importPeople.js';
import {importTitles} from './importTitles.js';
import {filterStoredTitleIds} from './storage/filterStoredTitleIds.js';
import {fetchChangedIds} from './tmdb/fetchChangedIds.js';
import {formatTitleId, TMDB_MEDIA_TYPES} from './tmdb/titleIds.js';

/** Refreshes the stored titles and people that TMDB lists as changed since the previous run. */
export async function syncChanges(
  context: ImportContext,
): Promise<Record<string, ImportResult>> {
  const {database, clock, tmdb} = context;
  const today = toBrazilDate(clock.getCurrentTime());
  const [state] = await database.select().from(catalogImportState);
  const dateRange = {
    startDate: state?.changesStartDate ?? addDays(today, -1),
    endDate: today,
  };
  const results: Record<string, ImportResult> = {};

  for (const type of TITLE_TYPES) {
    const tmdbIds = await fetchChangedIds(
      tmdb,
      TMDB_MEDIA_TYPES[type],
      dateRange,
    );
    const titleIds = tmdbIds.map(tmdbId => formatTitleId(type, tmdbId));
    results[type] = await importTitles(
      context,
      await filterStoredTitleIds(database, titleIds),
    );
  }

  const personIds = await fetchChangedIds(tmdb, 'person', dateRange);
  const changedPeople = await database
    .select({id: people.id})
    .from(people)
    .where(
      and(equalsAny(people.id, personIds), isNotNull(people.detailsFetchedAt)),
    );
  results.person = await importPeople(
    context,
    changedPeople.map(({id}) => id),
  );

  await database.update(catalogImportState).set({changesStartDate: today});
  return results;
}
