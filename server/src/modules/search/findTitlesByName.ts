import type {Database} from '../../db/database.js';
import type {TitleSummaryRow} from '../catalog/titleSummary.js';
import {findWholeNamePostings} from './memory-index/documentIndex.js';
import {getSearchIndex} from './memory-index/searchIndex.js';
import {normalizeName} from './normalizeName.js';

const MAX_TITLE_COUNT = 200;

/**
 * Returns the titles that have this whole name in any language, most famous first.
 * Accents, case, punctuation and spacing are ignored.
 */
export function findTitlesByName(
  database: Database,
  name: string,
): TitleSummaryRow[] {
  const index = getSearchIndex(database).titles;
  const postings = findWholeNamePostings(index, normalizeName(name));
  return [...postings.subarray(0, MAX_TITLE_COUNT)].map(index.getSummary);
}
