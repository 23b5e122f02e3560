import {ApiError} from '../../http/apiError.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {NOT_ENOUGH_QUESTIONS} from './errors.js';
import {getDailyQuestionIds} from './getDailyQuestionIds.js';
import {getDailyQuiz} from './getDailyQuiz.js';
import {insertMatch, loadMatch, type MatchState} from './matchStore.js';

/** Returns the user's attempt at today's quiz, creating it if there is none. */
export async function startDailyMatch(
  context: PlayerContext,
  id: string | undefined,
): Promise<MatchState> {
  const {date, matchId} = await getDailyQuiz(context);
  if (matchId) {
    return loadMatch(context, matchId);
  }
  const questionIds = await getDailyQuestionIds(context.database, date);
  if (!questionIds) {
    throw new ApiError(NOT_ENOUGH_QUESTIONS);
  }
  return insertMatch(context, {id, mode: 'daily', date, questionIds});
}
