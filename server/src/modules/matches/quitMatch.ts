import type {RequestContext} from '../../http/defineRoute.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {abandonActiveMatch} from './abandonActiveMatch.js';
import {describeMatch} from './describeMatch.js';
import {loadMatch, type MatchState} from './matchStore.js';
import {runMatchTransaction} from './runMatchTransaction.js';
import type {Match} from './schemas.js';

async function endMatch(
  context: PlayerContext,
  match: MatchState,
): Promise<MatchState> {
  if (match.status !== 'active' || match.mode === 'daily') {
    return match;
  }
  await abandonActiveMatch(context);
  return loadMatch(context, match.id);
}

/** A daily quiz stays active, because leaving it only pauses it. */
export async function quitMatch(
  context: RequestContext,
  matchId: string,
): Promise<Match> {
  return describeMatch(
    context,
    await runMatchTransaction(context, matchId, endMatch),
  );
}
