import {union} from 'es-toolkit';
import type {Queryable} from '../../../db/database.js';
import {
  indexPeople,
  KNOWN_TITLE_MIN_POPULARITY,
  KNOWN_TITLE_MIN_VOTE_COUNT,
} from '../../search/indexPeople.js';
import {listCreditedPeople, type TitleRecord} from '../mappers/titleRecord.js';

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
      title.voteCount >= KNOWN_TITLE_MIN_VOTE_COUNT ||
      title.popularity >= KNOWN_TITLE_MIN_POPULARITY,
  );
  const knownPersonIds = listCreditedPeople(knownRecords).map(({id}) => id);
  return indexPeople(transaction, union(changedPersonIds, knownPersonIds));
}
