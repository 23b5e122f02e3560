import {isNull} from 'drizzle-orm';
import {titles} from '../../db/schema/catalog.js';
import {catalogImportState} from '../../db/schema/catalogImport.js';
import {runJob} from '../../jobs/runJob.js';
import {toBrazilDate} from '../../time/brazilDate.js';
import {catalogJobs} from '../catalog/jobs.js';
import {questionJobs} from '../questions/jobs.js';
import {createProgressReporter} from './createProgressReporter.js';
import {findPendingTitleIds} from './findPendingTitleIds.js';
import {describeRequestError} from './http/requestErrors.js';
import type {ImportContext} from './importContext.js';
import type {ImportResult} from './importInBatches.js';
import {importTitles} from './importTitles.js';
import {refreshFacts} from './refreshFacts.js';
import {refreshFranchises} from './refreshFranchises.js';
import {refreshPeople} from './refreshPeople.js';
import {refreshTrending} from './refreshTrending.js';
import {TmdbAccessError} from './tmdb/createTmdbClient.js';

/** The catalog size at which derived data is first built, so that the app works while the rest is imported. */
const FIRST_STAGE_TITLE_COUNT = 2000;
// The scheduled jobs fetch the people and facts beyond these ranks.
const PERSON_RANK_LIMIT = 2000;
const FACTS_RANK_LIMIT = 20_000;

const DERIVED_DATA_JOB_NAMES = [...catalogJobs, ...questionJobs].map(
  job => job.name,
);

/** Imports the `titleLimit` most popular titles. Stored titles are not fetched again, so a repeated run resumes. */
export async function importCatalog(
  context: ImportContext,
  titleLimit: number,
): Promise<ImportResult> {
  const {database, clock, logger} = context;
  const changesStartDate = toBrazilDate(clock.getCurrentTime());
  await tryRefreshTrending(context);

  logger.info('reading the daily id exports');
  const {missingIds} = await findPendingTitleIds(context, titleLimit);
  const storedCount = await database.$count(titles, isNull(titles.deletedAt));
  const missingCount = missingIds.length;
  logger.info({storedCount, missingCount}, 'importing titles');

  const reportProgress = createProgressReporter(logger, missingCount);
  let processedCount = 0;
  for (const titleIds of splitIntoStages(missingIds, storedCount)) {
    const result = await importTitles(context, titleIds, reportProgress);
    processedCount += result.processedCount;
    await completeStage(context);
  }
  await database
    .insert(catalogImportState)
    .values({titleLimit, changesStartDate})
    .onConflictDoUpdate({target: catalogImportState.id, set: {titleLimit}});
  return {processedCount, skippedCount: missingCount - processedCount};
}

function splitIntoStages(titleIds: string[], storedCount: number): string[][] {
  const splitIndex = FIRST_STAGE_TITLE_COUNT - storedCount;
  return splitIndex >= 0 && splitIndex < titleIds.length
    ? [titleIds.slice(0, splitIndex), titleIds.slice(splitIndex)]
    : [titleIds];
}

async function completeStage(context: ImportContext): Promise<void> {
  context.logger.info('importing franchises, people and Wikidata facts');
  await refreshFranchises(context);
  await Promise.all([
    refreshPeople(context, PERSON_RANK_LIMIT),
    refreshFacts(context, FACTS_RANK_LIMIT),
  ]);
  // Autovacuum may not have seen the new rows yet, and the jobs' query plans depend on it.
  await context.database.execute(
    'ANALYZE titles, title_details (title_id), title_facts (title_id), credits, people, offers',
  );
  for (const jobName of DERIVED_DATA_JOB_NAMES) {
    await runJob(context, jobName);
  }
}

async function tryRefreshTrending(context: ImportContext): Promise<void> {
  try {
    await refreshTrending(context);
  } catch (error) {
    if (error instanceof TmdbAccessError) {
      throw error;
    }
    context.logger.warn(
      {reason: describeRequestError(error)},
      'trending list skipped',
    );
  }
}
