import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {dailyQuizzes} from '../../db/schema/matches.js';
import type {IsoDate} from '../../time/brazilDate.js';
import {selectDailyQuestionIds} from '../questions/selectDailyQuestionIds.js';
import {DEFAULT_QUESTION_COUNT} from './matchRules.js';

/** Builds the quiz of `date` on the first call. Returns undefined while the bank is too small for one. */
export async function getDailyQuestionIds(
  queryable: Queryable,
  date: IsoDate,
): Promise<string[] | undefined> {
  const [storedQuiz] = await queryable
    .select()
    .from(dailyQuizzes)
    .where(eq(dailyQuizzes.date, date));
  if (storedQuiz) {
    return storedQuiz.questionIds;
  }
  const questionIds = await selectDailyQuestionIds(queryable, date);
  if (questionIds.length < DEFAULT_QUESTION_COUNT) {
    return undefined;
  }
  // On a conflict, the no-op update returns the concurrent request's questions.
  const [quiz] = await queryable
    .insert(dailyQuizzes)
    .values({date, questionIds})
    .onConflictDoUpdate({target: dailyQuizzes.date, set: {date}})
    .returning();
  return quiz?.questionIds;
}
