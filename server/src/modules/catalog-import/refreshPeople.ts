import {and, desc, inArray, isNull, type SQL} from 'drizzle-orm';
import {people} from '../../db/schema/catalog.js';
import type {ImportContext} from './importContext.js';
import type {ImportResult} from './importInBatches.js';
import {importPeople} from './importPeople.js';
import {isStale} from './refreshPeriod.js';

/** About 40 minutes at the default request rate. */
const MAX_PEOPLE_PER_RUN = 50_000;

/**
 * Fetches expired details, then missing ones, most popular first.
 * `rankLimit` restricts the run to that many of the most popular people.
 */
export async function refreshPeople(
  context: ImportContext,
  rankLimit?: number,
): Promise<ImportResult> {
  const {database, clock} = context;
  const popularityOrder = [desc(people.popularity), people.id];
  const rankCondition: SQL | undefined = rankLimit
    ? inArray(
        people.id,
        database
          .select({id: people.id})
          .from(people)
          .orderBy(...popularityOrder)
          .limit(rankLimit),
      )
    : undefined;
  const stalePeople = await database
    .select({id: people.id})
    .from(people)
    .where(and(isStale(people.detailsFetchedAt, clock), rankCondition))
    .orderBy(isNull(people.detailsFetchedAt), ...popularityOrder)
    .limit(MAX_PEOPLE_PER_RUN);
  return importPeople(
    context,
    stalePeople.map(({id}) => id),
  );
}
