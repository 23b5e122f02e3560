import {sql} from 'drizzle-orm';
import {keyBy} from 'es-toolkit';
import type {Queryable} from '../../../db/database.js';
import type {PersonRecord} from '../mappers/titleRecord.js';

/** Upserts people, keeping their stored details, and returns the ids of the new and changed ones. The last record of an id wins. */
export async function savePeople(
  transaction: Queryable,
  records: PersonRecord[],
): Promise<number[]> {
  const uniqueRecords = Object.values(keyBy(records, ({id}) => id));
  const {rows} = await transaction.execute<{id: number}>(sql`
    INSERT INTO people (id, name, gender, profile_path, popularity)
    SELECT * FROM json_to_recordset(${JSON.stringify(uniqueRecords)})
      AS fetched(id integer, name text, gender text, "profilePath" text, popularity real)
    ON CONFLICT (id) DO UPDATE
    SET name = excluded.name, gender = excluded.gender,
      profile_path = excluded.profile_path, popularity = excluded.popularity
    WHERE (people.name, people.gender, people.profile_path, people.popularity)
      IS DISTINCT FROM (excluded.name, excluded.gender, excluded.profile_path, excluded.popularity)
    RETURNING id`);
  return rows.map(({id}) => id);
}
