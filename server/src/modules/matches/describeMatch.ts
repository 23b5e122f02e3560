import type {PlayerContext} from '../progress/getProgress.js';
import {getLiveRanking} from './getLiveRanking.js';
import {getMatchResult} from './getMatchResult.js';
import {
  calculateRemainingMs,
  getElapsedMs,
  getMatchRules,
  QUESTION_TIMEOUT_MS,
} from './matchRules.js';
import type {MatchState} from './matchStore.js';
import {toQuestionPrompt} from './questionPrompt.js';
import {renderMatchQuestion} from './renderMatchQuestion.js';
import type {Match, MatchQuestion} from './schemas.js';
import {isRepeatQuestion} from './scoreAnswer.js';

async function getCurrentQuestion(
  context: PlayerContext,
  match: MatchState,
): Promise<MatchQuestion> {
  const index = match.answers.length;
  return {
    ...toQuestionPrompt(await renderMatchQuestion(context, match, index)),
    index,
    remainingMs: getMatchRules(match).isTimed
      ? calculateRemainingMs(getElapsedMs(match, context.now))
      : null,
    isRepeat: isRepeatQuestion(match),
  };
}

export async function describeMatch(
  context: PlayerContext,
  match: MatchState,
): Promise<Match> {
  const {isRanked, isTimed} = getMatchRules(match);
  const isActive = match.status === 'active';
  const [question, rankingStrip, result] = await Promise.all([
    match.questionServedAt && getCurrentQuestion(context, match),
    isActive ? getLiveRanking(context, match) : null,
    isActive ? null : getMatchResult(context, match),
  ]);
  return {
    id: match.id,
    mode: match.mode,
    scope: match.scope,
    status: match.status,
    date: match.date,
    isRanked,
    questionTimeoutMs: isTimed ? QUESTION_TIMEOUT_MS : null,
    questionCount: match.questionIds.length,
    answerResults: match.answers.map(answer => answer.isCorrect),
    score: match.score,
    question,
    rankingStrip,
    result,
  };
}
