import {sortBy} from 'es-toolkit';
import type {Database} from '../../db/database.js';
import {equalsAnyPlaceholder} from '../../db/equalsAnyPlaceholder.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {people} from '../../db/schema/catalog.js';
import {personSummaryColumns} from '../catalog/personSummary.js';
import {filterIndex, type FilteredIndex} from './matching/filterIndex.js';
import {findCorrections} from './matching/findCorrections.js';
import {rankDocuments} from './matching/rankDocuments.js';
import {getSearchIndex} from './memory-index/searchIndex.js';
import type {PersonResult} from './schemas.js';

const MAX_PERSON_COUNT = 8;

const getSummaryQuery = memoizePerDatabase(database =>
  database
    .select(personSummaryColumns)
    .from(people)
    .where(equalsAnyPlaceholder(people.id, 'ids'))
    .prepare('read_person_summaries'),
);

async function readBestMatches(
  database: Database,
  index: FilteredIndex<number>,
  phrases: string[],
): Promise<PersonResult[]> {
  const ids = rankDocuments(index, {
    phrases,
    pageSize: MAX_PERSON_COUNT,
  }).documents.map(document => document.id);
  if (ids.length === 0) {
    return [];
  }
  const rows = await getSummaryQuery(database).execute({ids});
  return sortBy(rows, [row => ids.indexOf(row.id)]);
}

export function searchPeople(
  database: Database,
  phrase: string,
): Promise<PersonResult[]> {
  const index = filterIndex(getSearchIndex(database).people);
  return readBestMatches(database, index, [phrase]);
}

export function searchMisspelledPeople(
  database: Database,
  phrase: string,
): Promise<PersonResult[]> {
  const index = filterIndex(getSearchIndex(database).people);
  return readBestMatches(database, index, [
    phrase,
    ...findCorrections(index, phrase),
  ]);
}
