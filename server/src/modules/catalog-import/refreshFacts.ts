import {desc, eq, isNull} from 'drizzle-orm';
import {titleFacts, titles} from '../../db/schema/catalog.js';
import type {JobContext} from '../../jobs/job.js';
import {importFacts} from './importFacts.js';
import type {ImportResult} from './importInBatches.js';
import {isStale} from './refreshPeriod.js';

const MAX_TITLES_PER_RUN = 50_000;

/**
 * Fetches missing and expired facts, best-known titles first.
 * `rankLimit` restricts the run to that many of the best-known titles.
 */
export async function refreshFacts(
  context: JobContext,
  rankLimit = Number.MAX_SAFE_INTEGER,
): Promise<ImportResult> {
  const {database, clock} = context;
  const candidates = database
    .select({id: titles.id, voteCount: titles.voteCount})
    .from(titles)
    .where(isNull(titles.deletedAt))
    .orderBy(desc(titles.voteCount), titles.id)
    .limit(rankLimit)
    .as('candidates');
  const staleTitles = await database
    .select({id: candidates.id})
    .from(candidates)
    .leftJoin(titleFacts, eq(titleFacts.titleId, candidates.id))
    .where(isStale(titleFacts.fetchedAt, clock))
    .orderBy(desc(candidates.voteCount), candidates.id)
    .limit(MAX_TITLES_PER_RUN);
  return importFacts(
    context,
    staleTitles.map(({id}) => id),
  );
}
