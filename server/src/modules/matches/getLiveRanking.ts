import type {MatchRow} from '../../db/schema/matches.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {getRankingStrip} from '../rankings/getRankingStrip.js';
import {getPeriodKeys} from '../rankings/periods.js';
import type {RankingStrip} from '../rankings/schemas.js';
import {getMatchRules} from './matchRules.js';

/** Returns the weekly strip for a ranked match, and null for practice. */
export async function getLiveRanking(
  context: PlayerContext,
  match: MatchRow,
): Promise<RankingStrip | null> {
  return getMatchRules(match).isRanked
    ? getRankingStrip(context, getPeriodKeys(context.now).weekly)
    : null;
}
