import {and, eq, gte, or, sql} from 'drizzle-orm';
import {equalsAny, upsertRows} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {credits, people, titles} from '../../db/schema/catalog.js';
import {personDocuments} from '../../db/schema/search.js';
import {updateSearchRevision} from './searchRevision.js';
import {joinSpellings} from './spellings.js';

const FAME_PER_POPULARITY = 100;
const MIN_PERSON_POPULARITY = 1;
export const KNOWN_TITLE_MIN_VOTE_COUNT = 100;
export const KNOWN_TITLE_MIN_POPULARITY = 10;

/**
 * Call after people and their credits are stored. Most of the catalog's people
 * are unknown and credited only in obscure titles; those are left out.
 */
export async function indexPeople(
  database: Queryable,
  personIds: number[],
): Promise<void> {
  const hasKnownTitle = database
    .select({isFound: sql`true`})
    .from(credits)
    .innerJoin(titles, eq(titles.id, credits.titleId))
    .where(
      and(
        eq(credits.personId, people.id),
        or(
          gte(titles.voteCount, KNOWN_TITLE_MIN_VOTE_COUNT),
          gte(titles.popularity, KNOWN_TITLE_MIN_POPULARITY),
        ),
      ),
    )
    .limit(1);
  const rows = await database
    .select({
      id: people.id,
      name: people.name,
      fame: sql<number>`round(${people.popularity} * ${FAME_PER_POPULARITY})`,
    })
    .from(people)
    .where(
      and(
        equalsAny(people.id, personIds),
        or(gte(people.popularity, MIN_PERSON_POPULARITY), hasKnownTitle),
      ),
    )
    // Concurrent calls lock rows in the same order, so they cannot deadlock.
    .orderBy(people.id);
  const documents = rows.map(({id, name, fame}) => ({
    id,
    fame,
    names: joinSpellings([name]),
  }));
  await upsertRows(database, personDocuments, [personDocuments.id], documents);
  await updateSearchRevision(database);
}
