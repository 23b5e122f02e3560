import type {PlayerContext} from '../progress/getProgress.js';
import {creditAnswers} from './creditAnswers.js';
import {isQuestionOverdue, QUESTION_TIMEOUT_MS} from './matchRules.js';
import {loadMatch, type MatchState} from './matchStore.js';
import type {MatchAnswer} from './matchTypes.js';
import {renderMatchQuestion} from './renderMatchQuestion.js';

const TIMEOUT_ANSWER: MatchAnswer = {
  index: null,
  ms: QUESTION_TIMEOUT_MS,
  isCorrect: false,
  xp: 0,
  points: 0,
};

/** Scores the current question as a timeout if its deadline has passed. */
export async function expireOverdueQuestion(
  context: PlayerContext,
  match: MatchState,
): Promise<MatchState> {
  if (!isQuestionOverdue(match, context.now)) {
    return match;
  }
  const question = await renderMatchQuestion(
    context,
    match,
    match.answers.length,
  );
  await creditAnswers(context, match, [{question, answer: TIMEOUT_ANSWER}]);
  // Reloading updates `isAnswerKnown` for the next question.
  return loadMatch(context, match.id);
}
