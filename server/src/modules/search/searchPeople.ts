import {eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/database.js';
import {people} from '../../db/schema/catalog.js';
import {personDocuments} from '../../db/schema/search.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {personSummaryColumns} from '../catalog/personSummary.js';
import {
  createRankingParameters,
  rankDocuments,
  RANKING_ORDER,
} from './rankDocuments.js';
import type {PersonResult} from './schemas.js';

const MAX_PERSON_COUNT = 8;

const getStatement = memoizePerDatabase(database =>
  database
    .select(personSummaryColumns)
    .from(rankDocuments(personDocuments))
    .innerJoin(people, eq(people.id, sql`ranked.id`))
    .orderBy(RANKING_ORDER)
    .prepare('search_people'),
);

/** Returns the best matches for any of the normalized `phrases`. */
export async function searchPeople(
  database: Database,
  phrases: string[],
): Promise<PersonResult[]> {
  if (phrases.length === 0) {
    return [];
  }
  const rows = await getStatement(database).execute(
    createRankingParameters({phrases, pageSize: MAX_PERSON_COUNT}),
  );
  return rows.slice(0, MAX_PERSON_COUNT);
}
