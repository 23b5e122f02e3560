import type {Database} from '../../db/database.js';
import {filterIndex} from './matching/filterIndex.js';
import {findCorrections} from './matching/findCorrections.js';
import {rankDocuments} from './matching/rankDocuments.js';
import {getSearchIndex} from './memory-index/searchIndex.js';
import type {PersonResult} from './schemas.js';

const MAX_PERSON_COUNT = 8;

/** Returns the best matches for the normalized `phrase`. */
export function searchPeople(
  database: Database,
  phrase: string,
  {allowsTypos = false} = {},
): PersonResult[] {
  const index = filterIndex(getSearchIndex(database).people);
  const corrections = allowsTypos ? findCorrections(index, phrase) : [];
  const {positions} = rankDocuments(
    index,
    {phrases: [phrase, ...corrections]},
    MAX_PERSON_COUNT,
  );
  return positions.map(index.getSummary);
}
