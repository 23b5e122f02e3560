import {eq, sql} from 'drizzle-orm';
import {sortBy} from 'es-toolkit';
import {CREDIT_ROLES, credits, people} from '../../../db/schema/catalog.js';
import {ApiError} from '../../../http/apiError.js';
import {NOT_FOUND} from '../../../http/commonErrors.js';
import type {RequestContext} from '../../../http/defineRoute.js';
import {memoizePerDatabase} from '../../../db/memoizePerDatabase.js';
import {personSummaryColumns} from '../personSummary.js';
import {selectJsonArray} from '../../../db/selectJsonArray.js';
import {titleSummaryColumns, toTitleSummary} from '../titleSummary.js';
import {localizeBirthplace} from './localizeBirthplace.js';
import type {PersonDetails} from './schemas.js';

const getPersonQuery = memoizePerDatabase(database =>
  database
    .select({
      ...personSummaryColumns,
      gender: people.gender,
      biography: people.biography,
      birthday: people.birthday,
      deathday: people.deathday,
      birthplace: people.birthplace,
      creditRows: selectJsonArray(
        {
          ...titleSummaryColumns,
          role: credits.role,
          character: credits.character,
        },
        sql`FROM credits JOIN titles ON titles.id = credits.title_id
          WHERE credits.person_id = people.id AND titles.deleted_at IS NULL
          ORDER BY titles.year DESC NULLS LAST, titles.release_date DESC NULLS LAST, titles.id`,
      ),
    })
    .from(people)
    .where(eq(people.id, sql.placeholder('personId')))
    .prepare('get_person'),
);

export async function getPerson(
  {database, locale}: RequestContext,
  personId: number,
): Promise<PersonDetails> {
  const [row] = await getPersonQuery(database).execute({personId});
  if (!row) {
    throw new ApiError(NOT_FOUND, `no person has the id ${personId}`);
  }
  const {creditRows, biography, birthplace, ...person} = row;
  const roleGroups = CREDIT_ROLES.map(role => ({
    role,
    titles: creditRows
      .filter(credit => credit.role === role)
      .map(({role, character, ...title}) => ({
        ...toTitleSummary(title, locale),
        character,
      })),
  })).filter(group => group.titles.length > 0);
  return {
    ...person,
    biography: biography?.[locale] || null,
    birthplace: birthplace && localizeBirthplace(birthplace, locale),
    filmography: sortBy(roleGroups, [group => -group.titles.length]),
  };
}
