import {equalsAny, selectRows} from '../../../db/bulkQueries.js';
import type {Queryable} from '../../../db/database.js';
import {credits} from '../../../db/schema/catalog.js';
import type {TitleRecord} from '../mappers/titleRecord.js';

/** Replaces the credits of each title in `records`, except those whose `credits` is null. */
export async function saveCredits(
  transaction: Queryable,
  records: TitleRecord[],
): Promise<void> {
  const titleIds = records
    .filter(record => record.credits)
    .map(({title}) => title.id);
  const rows = records.flatMap(record =>
    (record.credits ?? []).map(({person, role, character, billingOrder}) => ({
      titleId: record.title.id,
      personId: person.id,
      role,
      character,
      billingOrder,
    })),
  );
  await transaction.delete(credits).where(equalsAny(credits.titleId, titleIds));
  await transaction.insert(credits).select(selectRows(credits, rows));
}
