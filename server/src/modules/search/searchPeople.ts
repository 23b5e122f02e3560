import type {Database} from '../../db/database.js';
import {filterIndex} from './matching/filterIndex.js';
import {findCorrections} from './matching/findCorrections.js';
import {rankDocuments} from './matching/rankDocuments.js';
import {getSearchIndex} from './memory-index/searchIndex.js';
import type {PersonResult} from './schemas.js';

const MAX_PERSON_COUNT = 8;

/** `phrases` holds the normalized query, followed by its spelling corrections. */
export function searchPeople(
  database: Database,
  phrases: string[],
): PersonResult[] {
  const index = filterIndex(getSearchIndex(database).people);
  const {positions} = rankDocuments(index, {phrases}, MAX_PERSON_COUNT);
  return positions.map(index.getSummary);
}

export function searchMisspelledPeople(
  database: Database,
  phrase: string,
): PersonResult[] {
  const index = filterIndex(getSearchIndex(database).people);
  return searchPeople(database, [phrase, ...findCorrections(index, phrase)]);
}
