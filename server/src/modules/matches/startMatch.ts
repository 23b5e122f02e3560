import {ApiError} from '../../http/apiError.js';
import {toBrazilDate} from '../../time/brazilDate.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {selectQuestionIds} from '../questions/selectQuestionIds.js';
import {abandonActiveMatch} from './abandonActiveMatch.js';
import {NOT_ENOUGH_QUESTIONS} from './errors.js';
import {
  DEFAULT_QUESTION_COUNT,
  getMatchRules,
  MIN_QUESTION_COUNT,
} from './matchRules.js';
import {insertMatch, type MatchState} from './matchStore.js';
import type {OnlineMatchRequest} from './requestSchemas.js';

/** Starts a match in any mode but `daily`, replacing the previous such match. */
export async function startMatch(
  context: PlayerContext,
  request: OnlineMatchRequest,
): Promise<MatchState> {
  const {id, mode} = request;
  const scope = request.mode === 'custom' ? request.scope : null;
  const questionCount =
    request.mode === 'custom' ? request.questionCount : undefined;
  const questionIds = await selectQuestionIds(context.database, {
    userId: context.userId,
    scope,
    kind: mode === 'quote' ? 'quote' : 'fact',
    isRanked: getMatchRules({mode, scope}).isRanked,
    count: questionCount ?? DEFAULT_QUESTION_COUNT,
  });
  const requiredCount = questionCount ?? MIN_QUESTION_COUNT;
  if (questionIds.length < requiredCount) {
    throw new ApiError(
      NOT_ENOUGH_QUESTIONS,
      `questionCount ${requiredCount} exceeds the ${questionIds.length} available questions`,
    );
  }
  await abandonActiveMatch(context);
  return insertMatch(context, {
    id,
    mode,
    scope,
    questionIds,
    date: toBrazilDate(context.now),
  });
}
