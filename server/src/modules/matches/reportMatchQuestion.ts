import {ApiError} from '../../http/apiError.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {reportQuestion} from '../questions/reportQuestion.js';
import {QUESTION_NOT_SERVED} from './errors.js';
import {countServedQuestions} from './matchRules.js';
import type {QuestionReport} from './requestSchemas.js';
import {runMatchTransaction} from './runMatchTransaction.js';

export function reportMatchQuestion(
  context: RequestContext,
  matchId: string,
  {questionIndex, reason}: QuestionReport,
): Promise<void> {
  return runMatchTransaction(
    context,
    matchId,
    async ({database, userId, now}, match) => {
      const questionId = match.questionIds[questionIndex];
      if (!questionId || questionIndex >= countServedQuestions(match)) {
        throw new ApiError(
          QUESTION_NOT_SERVED,
          `questionIndex ${questionIndex} has not been served`,
        );
      }
      await reportQuestion(database, {userId, questionId, reason, now});
    },
  );
}
