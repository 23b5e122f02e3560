import {sql} from 'drizzle-orm';
import {keyBy} from 'es-toolkit';
import {equalsAny, selectRows} from '../../../db/bulkQueries.js';
import type {Queryable} from '../../../db/database.js';
import {credits, people} from '../../../db/schema/catalog.js';
import {indexPeople} from '../../search/indexPeople.js';
import type {CreditRecord} from '../mappers/titleRecord.js';

/** Replaces the credits of each title in `creditsByTitleId`, and upserts their people, keeping stored details. */
export async function saveCredits(
  transaction: Queryable,
  creditsByTitleId: Map<string, CreditRecord[]>,
): Promise<void> {
  const peopleById = keyBy(
    [...creditsByTitleId.values()].flat().map(credit => credit.person),
    person => person.id,
  );
  const personRows = Object.values(peopleById);
  await transaction
    .insert(people)
    .select(selectRows(people, personRows))
    .onConflictDoUpdate({
      target: people.id,
      set: {
        name: sql`excluded.name`,
        gender: sql`excluded.gender`,
        profilePath: sql`excluded.profile_path`,
        popularity: sql`excluded.popularity`,
      },
      setWhere: sql`(${people.name}, ${people.gender}, ${people.profilePath}, ${people.popularity})
        IS DISTINCT FROM (excluded.name, excluded.gender, excluded.profile_path, excluded.popularity)`,
    });

  const rows = [...creditsByTitleId].flatMap(([titleId, titleCredits]) =>
    titleCredits.map(({person, role, character, billingOrder}) => ({
      titleId,
      personId: person.id,
      role,
      character,
      billingOrder,
    })),
  );
  await transaction
    .delete(credits)
    .where(equalsAny(credits.titleId, [...creditsByTitleId.keys()]));
  await transaction.insert(credits).select(selectRows(credits, rows));
  await indexPeople(
    transaction,
    personRows.map(({id}) => id),
  );
}
