import type {Queryable} from '../../db/database.js';
import {answeredQuestions} from '../../db/schema/questions.js';

export async function recordAnsweredQuestions(
  queryable: Queryable,
  userId: string,
  questionIds: string[],
): Promise<void> {
  if (questionIds.length === 0) {
    return;
  }
  await queryable
    .insert(answeredQuestions)
    .values(questionIds.map(questionId => ({userId, questionId})))
    .onConflictDoNothing();
}
