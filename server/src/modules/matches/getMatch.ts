import type {RequestContext} from '../../http/defineRoute.js';
import {describeMatch} from './describeMatch.js';
import {isQuestionOverdue} from './matchRules.js';
import {loadMatch} from './matchStore.js';
import {runMatchTransaction} from './runMatchTransaction.js';
import type {Match} from './schemas.js';

/** Starts no timer, and takes the user's lock only to score an overdue question. */
export async function getMatch(
  context: RequestContext,
  matchId: string,
): Promise<Match> {
  const storedMatch = await loadMatch(context, matchId);
  const match = isQuestionOverdue(storedMatch, context.now)
    ? await runMatchTransaction(
        context,
        matchId,
        async (_context, updatedMatch) => updatedMatch,
      )
    : storedMatch;
  return describeMatch(context, match);
}
