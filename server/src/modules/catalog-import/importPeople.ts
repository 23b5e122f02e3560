import {sql} from 'drizzle-orm';
import type {ImportContext} from './importContext.js';
import {importInBatches, type ImportResult} from './importInBatches.js';
import {mapPersonDetails} from './mappers/mapPersonDetails.js';
import {runCatalogTransaction} from './storage/runCatalogTransaction.js';
import {personSchema} from './tmdb/resourceSchemas.js';

/** Fetches the biography and dates of stored people. Their searchable columns come with their titles' credits. */
export function importPeople(
  {database, clock, logger, tmdb}: ImportContext,
  personIds: number[],
): Promise<ImportResult> {
  return importInBatches(logger, {
    recordType: 'person',
    ids: personIds,
    fetchRecord: id =>
      tmdb.fetchResource(`person/${id}`, personSchema, {
        language: 'en-US',
        append_to_response: 'translations',
      }),
    saveRecords: peopleById =>
      runCatalogTransaction(database, async transaction => {
        const rows = [...peopleById].map(([id, person]) => ({
          id,
          ...mapPersonDetails(person),
        }));
        await transaction.execute(sql`
          UPDATE people
          SET biography = fetched.biography, birthday = fetched.birthday, deathday = fetched.deathday,
            birthplace = fetched.birthplace, details_fetched_at = ${clock.getCurrentTime()}
          FROM json_to_recordset(${JSON.stringify(rows)})
            AS fetched(id integer, biography jsonb, birthday date, deathday date, birthplace text)
          WHERE people.id = fetched.id`);
      }),
  });
}
