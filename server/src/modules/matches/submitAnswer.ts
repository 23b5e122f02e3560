import {sumBy} from 'es-toolkit';
import {ApiError} from '../../http/apiError.js';
import type {RequestContext} from '../../http/defineRoute.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {creditAnswers} from './creditAnswers.js';
import {MATCH_ENDED, QUESTION_NOT_SERVED} from './errors.js';
import {getLiveRanking} from './getLiveRanking.js';
import {
  countServedQuestions,
  getPracticeDate,
  getRulesMode,
} from './matchRules.js';
import type {MatchState} from './matchStore.js';
import {renderMatchQuestion} from './renderMatchQuestion.js';
import type {AnswerRequest} from './requestSchemas.js';
import {revealAnswer} from './revealAnswer.js';
import {runMatchTransaction} from './runMatchTransaction.js';
import type {AnswerOutcome, RevealedAnswer} from './schemas.js';
import {scoreAnswer} from './scoreAnswer.js';

async function recordFirstAnswer(
  context: PlayerContext,
  match: MatchState,
  {questionIndex, optionIndex, deviceDate}: AnswerRequest,
): Promise<{match: MatchState; revealedAnswer: RevealedAnswer}> {
  const servedCount = countServedQuestions(match);
  if (questionIndex >= servedCount) {
    throw new ApiError(
      match.status === 'active' ? QUESTION_NOT_SERVED : MATCH_ENDED,
      `questionIndex must be below ${servedCount}, received ${questionIndex}`,
    );
  }
  const question = await renderMatchQuestion(context, match, questionIndex);
  const storedAnswer = match.answers[questionIndex];
  if (storedAnswer) {
    return {
      match,
      revealedAnswer: revealAnswer(question, storedAnswer, questionIndex),
    };
  }
  const answer = scoreAnswer(
    match,
    {optionIndex, correctIndex: question.correctIndex},
    context.now,
  );
  const date =
    getRulesMode(match) === 'practice'
      ? getPracticeDate(deviceDate, context.now)
      : match.date;
  return {
    match: await creditAnswers(context, {...match, date}, [{question, answer}]),
    revealedAnswer: revealAnswer(question, answer, questionIndex),
  };
}

/** The first answer to a question is final: a later one returns the same outcome. */
export async function submitAnswer(
  context: RequestContext,
  matchId: string,
  request: AnswerRequest,
): Promise<AnswerOutcome> {
  const {match, revealedAnswer} = await runMatchTransaction(
    context,
    matchId,
    (transactionContext, storedMatch) =>
      recordFirstAnswer(transactionContext, storedMatch, request),
  );
  const answers = match.answers.slice(0, request.questionIndex + 1);
  return {
    ...revealedAnswer,
    score: sumBy(answers, answer => answer.points),
    isLastQuestion: answers.length === match.questionIds.length,
    // Read after the commit, which releases the shared histogram rows.
    rankingStrip: await getLiveRanking(context, match),
  };
}
