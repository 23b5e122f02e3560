import {and, eq, sql, type SQL} from 'drizzle-orm';
import {uniq} from 'es-toolkit';
import type {Queryable} from '../../../db/database.js';
import {
  titleDetails,
  titleFacts,
  titles,
  type CREDIT_ROLES,
  type PersonRow,
  type TitleRow,
} from '../../../db/schema/catalog.js';
import type {LocalizedText} from '../../../i18n/locale.js';
import type {IsoDate} from '../../../time/brazilDate.js';
import type {Award, SourceMaterial} from '../../catalog/catalogTypes.js';
import {
  isAnimation,
  isEligibleTitle,
  weightedVoteCount,
} from './eligibleTitles.js';
import {parseCharacter, type Character} from './parseCharacter.js';
import {isLatinScript, listKeywords} from './words.js';

export interface Credit extends Pick<PersonRow, 'name' | 'gender'> {
  personId: number;
  role: (typeof CREDIT_ROLES)[number];
  character: Character;
}

/** Everything that the templates read about one title. */
export interface TitleFacts extends Pick<
  TitleRow,
  | 'id'
  | 'type'
  | 'isDrama'
  | 'name'
  | 'originalLanguage'
  | 'genreIds'
  | 'countryCodes'
  | 'franchiseId'
> {
  year: number;
  weightedVoteCount: number;
  isAnimation: boolean;
  hasLatinName: boolean;
  /** The keywords of its names in every locale. */
  nameKeywords: string[];
  synopsis: LocalizedText | null;
  awards: Award[];
  sourceMaterials: SourceMaterial[];
  /** In billing order. */
  credits: Credit[];
  cast: Credit[];
  famousLines: (LocalizedText & {lineNumber: number})[];
}

const creditList = sql<(Omit<Credit, 'character'> & {character: string})[]>`(
  SELECT coalesce(json_agg(credit), '[]') FROM (
    SELECT person_id AS "personId", role, coalesce(character, '') AS character, people.name, people.gender
    FROM credits JOIN people ON people.id = credits.person_id
    WHERE credits.title_id = ${titles.id}
    ORDER BY billing_order, person_id
  ) credit
)`;

const famousLineList = sql<TitleFacts['famousLines']>`(
  SELECT coalesce(json_agg(line), '[]') FROM (
    SELECT line_number AS "lineNumber", pt, en, es FROM famous_lines WHERE famous_lines.title_id = ${titles.id}
  ) line
)`;

/** Loads the eligible titles that match `condition`. */
export async function loadTitleFacts(
  queryable: Queryable,
  condition: SQL | undefined,
  today: IsoDate,
): Promise<TitleFacts[]> {
  const rows = await queryable
    .select({
      id: titles.id,
      type: titles.type,
      isDrama: titles.isDrama,
      name: titles.name,
      originalLanguage: titles.originalLanguage,
      genreIds: titles.genreIds,
      countryCodes: titles.countryCodes,
      franchiseId: titles.franchiseId,
      year: sql<number>`${titles.year}`,
      weightedVoteCount,
      isAnimation,
      synopsis: titleDetails.synopsis,
      awards: titleFacts.awards,
      sourceMaterials: titleFacts.sourceMaterials,
      credits: creditList,
      famousLines: famousLineList,
    })
    .from(titles)
    .leftJoin(titleDetails, eq(titleDetails.titleId, titles.id))
    .leftJoin(titleFacts, eq(titleFacts.titleId, titles.id))
    .where(and(condition, isEligibleTitle(today)))
    .orderBy(titles.id);

  return rows.map(
    ({credits: creditRows, awards, sourceMaterials, ...columns}) => {
      const names = Object.values(columns.name).join(' ');
      const credits = creditRows.map(credit => ({
        ...credit,
        character: parseCharacter(credit.character),
      }));
      return {
        hasLatinName: isLatinScript(names),
        nameKeywords: uniq(listKeywords(names)),
        awards: awards ?? [],
        sourceMaterials: sourceMaterials ?? [],
        credits,
        cast: credits.filter(({role}) => role === 'cast'),
        // Keys added after a spread give each object its own V8 hidden class, which slows every read.
        ...columns,
      };
    },
  );
}
