import {and, eq, not, notInArray, sql, type SQL} from 'drizzle-orm';
import {interactions} from '../../../db/schema/library.js';
import {questions, type QuestionRow} from '../../../db/schema/questions.js';
import {TITLE_ANSWER_TEMPLATES} from '../questionTemplates.js';
import type {QuizScope} from '../schemas.js';

export type PoolKey =
  'unscoped' | 'daily' | 'quote' | `genre:${number}` | `decade:${number}`;

export interface QuestionFilter {
  /** A query with one column, `title_id`. */
  titleIdQuery: SQL;
  /** A condition on `questions`. */
  condition: SQL | undefined;
}

export interface FilterOptions {
  userId: string;
  scope: QuizScope | null;
  /** Defaults to `fact`. */
  kind?: QuestionRow['kind'];
  /** Unscoped ranked play excludes the practice pack, whose answers are on the device. */
  isRanked?: boolean;
}

export const isActiveQuestion = sql`(NOT ${questions.isObsolete} AND ${questions.retiredAt} IS NULL)`;

export const isActiveFact = and(isActiveQuestion, eq(questions.kind, 'fact'));

export function buildPoolQuery(poolKey: PoolKey | SQL): SQL {
  return sql`SELECT unnest(pool.title_ids) AS title_id FROM question_pools pool WHERE pool.key = ${poolKey}`;
}

function buildTitleIdQuery({userId, scope, kind}: FilterOptions): SQL {
  if (!scope) {
    return buildPoolQuery(kind === 'quote' ? 'quote' : 'unscoped');
  }
  if ('genreId' in scope) {
    return buildPoolQuery(`genre:${scope.genreId}`);
  }
  if ('decade' in scope) {
    return buildPoolQuery(`decade:${scope.decade}`);
  }
  if ('titleId' in scope) {
    return sql`SELECT ${scope.titleId}::text AS title_id`;
  }
  return sql`SELECT title_id FROM ${interactions} WHERE ${interactions.userId} = ${userId} AND ${interactions.watched}`;
}

export function buildQuestionFilter(options: FilterOptions): QuestionFilter {
  const {scope, kind = 'fact', isRanked} = options;
  return {
    titleIdQuery: buildTitleIdQuery(options),
    condition: and(
      isActiveQuestion,
      eq(questions.kind, kind),
      isRanked && !scope ? not(questions.isInPracticePack) : undefined,
      // In a quiz about one title, the scope would be the answer.
      scope && 'titleId' in scope
        ? notInArray(questions.template, TITLE_ANSWER_TEMPLATES)
        : undefined,
    ),
  };
}
