import type {RequestContext} from '../../http/defineRoute.js';
import {getRankingStrip} from './getRankingStrip.js';
import {listRankingEntries} from './listRankingEntries.js';
import {getPeriodEnd, resolvePeriodKey} from './periods.js';
import type {Ranking} from './schemas.js';

export async function getRanking(
  context: RequestContext,
  period: string,
  cursor?: string,
): Promise<Ranking> {
  const periodKey = resolvePeriodKey(period, context.now);
  const [page, {above, currentUser}] = await Promise.all([
    listRankingEntries(context, periodKey, cursor),
    getRankingStrip(context, periodKey),
  ]);
  return {
    period: periodKey,
    endsAt: getPeriodEnd(periodKey)?.toISOString() ?? null,
    ...page,
    currentUser: currentUser && {
      ...currentUser,
      nextPosition: above && above.position,
      pointsToNextPosition: above && above.points - currentUser.points,
    },
  };
}
