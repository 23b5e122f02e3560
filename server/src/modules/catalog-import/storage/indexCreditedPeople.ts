import {union} from 'es-toolkit';
import type {Queryable} from '../../../db/database.js';
import {indexPeople} from '../../search/indexPeople.js';
import {listCreditedPeople, type TitleRecord} from '../mappers/titleRecord.js';

// These must not exceed the thresholds at which `indexPeople` counts a title as known.
const MIN_TITLE_VOTE_COUNT = 100;
const MIN_TITLE_POPULARITY = 10;

/**
 * Indexes the changed people, and those whom a known title in `records` makes searchable.
 * `indexPeople` reads all of a person's credits, so calling it for every credit would be quadratic.
 */
export function indexCreditedPeople(
  transaction: Queryable,
  records: TitleRecord[],
  changedPersonIds: number[],
): Promise<void> {
  const knownRecords = records.filter(
    ({title}) =>
      title.voteCount >= MIN_TITLE_VOTE_COUNT ||
      title.popularity >= MIN_TITLE_POPULARITY,
  );
  const knownPersonIds = listCreditedPeople(knownRecords).map(({id}) => id);
  return indexPeople(transaction, union(changedPersonIds, knownPersonIds));
}
