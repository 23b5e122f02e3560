import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {expireOverdueQuestion} from './expireOverdueQuestion.js';
import {loadMatch, type MatchState} from './matchStore.js';

/** Runs `operation` under the user's lock, after scoring an overdue question as a timeout. */
export function runMatchTransaction<Result>(
  context: RequestContext,
  matchId: string,
  operation: (
    transactionContext: PlayerContext,
    match: MatchState,
  ) => Promise<Result>,
): Promise<Result> {
  return runUserTransaction(context, async transaction => {
    const transactionContext = {...context, database: transaction};
    const match = await loadMatch(transactionContext, matchId);
    return operation(
      transactionContext,
      await expireOverdueQuestion(transactionContext, match),
    );
  });
}
