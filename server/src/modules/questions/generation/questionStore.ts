import {
  and,
  eq,
  getTableColumns,
  inArray,
  not,
  notExists,
  sql,
} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import type {Queryable} from '../../../db/database.js';
import {titles} from '../../../db/schema/catalog.js';
import {questions, type QuestionRow} from '../../../db/schema/questions.js';
import type {IsoDate} from '../../../time/brazilDate.js';
import {isEligibleTitle} from './eligibleTitles.js';

const generatedColumns = omit(getTableColumns(questions), [
  'isInPracticePack',
  'retiredAt',
]);

export type GeneratedQuestion = Pick<
  QuestionRow,
  keyof typeof generatedColumns
>;

export async function loadStoredQuestions(
  queryable: Queryable,
  titleIds: string[],
): Promise<GeneratedQuestion[]> {
  return queryable
    .select(generatedColumns)
    .from(questions)
    .where(inArray(questions.titleId, titleIds));
}

export async function upsertQuestions(
  queryable: Queryable,
  rows: GeneratedQuestion[],
): Promise<void> {
  // One JSON parameter is several times faster to build and bind than a parameter per value.
  await queryable.execute(sql`
    INSERT INTO questions (id, template, kind, title_id, clue, options, correct_index,
      difficulty, genre_ids, decade, weighted_vote_count, is_obsolete)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS question(
      id text, template text, kind text, "titleId" text, clue jsonb, options jsonb, "correctIndex" int,
      difficulty int, "genreIds" int[], decade int, "weightedVoteCount" int, "isObsolete" boolean)
    ON CONFLICT (id) DO UPDATE SET
      clue = excluded.clue, options = excluded.options, correct_index = excluded.correct_index,
      difficulty = excluded.difficulty, genre_ids = excluded.genre_ids, decade = excluded.decade,
      weighted_vote_count = excluded.weighted_vote_count, is_obsolete = excluded.is_obsolete
  `);
}

/** Marks the questions of deleted and otherwise ineligible titles, and returns their count. */
export async function markIneligibleQuestions(
  queryable: Queryable,
  today: IsoDate,
): Promise<number> {
  const eligibleTitle = queryable
    .select({id: titles.id})
    .from(titles)
    .where(and(eq(titles.id, questions.titleId), isEligibleTitle(today)));
  const {rowCount} = await queryable
    .update(questions)
    .set({isObsolete: true})
    .where(and(not(questions.isObsolete), notExists(eligibleTitle)));
  return rowCount ?? 0;
}
