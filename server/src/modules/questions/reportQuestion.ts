import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {questionReports, questions} from '../../db/schema/questions.js';
import {ApiError} from '../../http/apiError.js';
import {NOT_FOUND} from '../../http/commonErrors.js';

type QuestionReport = Omit<typeof questionReports.$inferInsert, 'createdAt'> & {
  now: Date;
};

/** Keeps one report per user and question; a later one replaces its `reason`. */
export async function reportQuestion(
  queryable: Queryable,
  {userId, questionId, reason, now}: QuestionReport,
): Promise<void> {
  if ((await queryable.$count(questions, eq(questions.id, questionId))) === 0) {
    throw new ApiError(NOT_FOUND);
  }
  await queryable
    .insert(questionReports)
    .values({userId, questionId, reason, createdAt: now})
    .onConflictDoUpdate({
      target: [questionReports.userId, questionReports.questionId],
      set: {reason},
    });
}
