import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {describeMatch} from './describeMatch.js';
import {expireOverdueQuestion} from './expireOverdueQuestion.js';
import {findMatch, type MatchState} from './matchStore.js';
import type {MatchRequest} from './requestSchemas.js';
import type {Match} from './schemas.js';
import {startDailyMatch} from './startDailyMatch.js';
import {startMatch} from './startMatch.js';
import {uploadOfflineMatch} from './uploadOfflineMatch.js';

async function findOrCreateMatch(
  context: PlayerContext,
  request: MatchRequest,
): Promise<MatchState> {
  const storedMatch = request.id && (await findMatch(context, request.id));
  if (storedMatch) {
    return expireOverdueQuestion(context, storedMatch);
  }
  if ('offline' in request) {
    return uploadOfflineMatch(context, request);
  }
  return request.mode === 'daily'
    ? startDailyMatch(context, request.id)
    : startMatch(context, request);
}

/** Idempotent by `request.id`. Serves no question, so no timer starts. */
export async function createMatch(
  context: RequestContext,
  request: MatchRequest,
): Promise<Match> {
  const match = await runUserTransaction(context, transaction =>
    findOrCreateMatch({...context, database: transaction}, request),
  );
  return describeMatch(context, match);
}
