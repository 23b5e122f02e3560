import type {RequestContext} from '../../http/defineRoute.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {describeMatch} from './describeMatch.js';
import {saveMatch, type MatchState} from './matchStore.js';
import {runMatchTransaction} from './runMatchTransaction.js';
import type {Match} from './schemas.js';

async function startQuestionTimer(
  context: PlayerContext,
  match: MatchState,
): Promise<MatchState> {
  if (match.status !== 'active' || match.questionServedAt) {
    return match;
  }
  return saveMatch(context, {...match, questionServedAt: context.now});
}

/** Serves the first unanswered question. Only the first call starts its timer. */
export async function serveQuestion(
  context: RequestContext,
  matchId: string,
): Promise<Match> {
  return describeMatch(
    context,
    await runMatchTransaction(context, matchId, startQuestionTimer),
  );
}
