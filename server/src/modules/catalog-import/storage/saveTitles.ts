import {equalsAny, selectRows, upsertRows} from '../../../db/bulkQueries.js';
import type {Queryable} from '../../../db/database.js';
import {
  franchises,
  seasons,
  titleDetails,
  titles,
} from '../../../db/schema/catalog.js';
import {indexTitles} from '../../search/indexTitles.js';
import {listCreditedPeople, type TitleRecord} from '../mappers/titleRecord.js';
import {indexCreditedPeople} from './indexCreditedPeople.js';
import {saveCredits} from './saveCredits.js';
import {saveOffers} from './saveOffers.js';
import {savePeople} from './savePeople.js';

export async function saveTitles(
  transaction: Queryable,
  records: TitleRecord[],
  fetchedAt: Date,
): Promise<void> {
  const titleIds = records.map(({title}) => title.id);
  const titleRows = records.map(({title}) => ({
    fetchedAt,
    deletedAt: null,
    ...title,
  }));
  const detailRows = records.map(({title, details}) => ({
    titleId: title.id,
    ...details,
  }));
  const franchiseRows = records.flatMap(({franchise}) =>
    franchise ? {...franchise, fetchedAt: null} : [],
  );
  const seasonRows = records.flatMap(record =>
    record.seasons.map(season => ({titleId: record.title.id, ...season})),
  );

  await upsertRows(transaction, titles, [titles.id], titleRows);
  await upsertRows(
    transaction,
    titleDetails,
    [titleDetails.titleId],
    detailRows,
  );
  // A title names its franchise in one language; `refreshFranchises` adds the others.
  await transaction
    .insert(franchises)
    .select(selectRows(franchises, franchiseRows))
    .onConflictDoNothing();
  await transaction.delete(seasons).where(equalsAny(seasons.titleId, titleIds));
  await transaction.insert(seasons).select(selectRows(seasons, seasonRows));
  const changedPersonIds = await savePeople(
    transaction,
    listCreditedPeople(records),
  );
  await saveCredits(transaction, records);
  await saveOffers(
    transaction,
    new Map(
      records.flatMap(({title, offers}) =>
        offers ? [[title.id, offers]] : [],
      ),
    ),
  );
  await indexCreditedPeople(transaction, records, changedPersonIds);
  await indexTitles(transaction, titleIds);
}
