import type {
  Reward,
  StreamingServiceList,
  WatchlistDelta,
  WatchlistItem,
  WatchlistUpload,
} from '@/services/api/generated/api';
import {createReward} from '../factories/accountFactories';
import {
  createTitleSummary,
  GLOBOPLAY,
  NETFLIX,
} from '../factories/catalogFactories';
import {
  createSubscriptionAdvice,
  createWatchlistItem,
} from '../factories/watchlistFactories';
import type {FakeRoutes} from '../FakeRoutes';

export function createWatchlistRoutes(
  initialItems: WatchlistItem[] = [],
): FakeRoutes {
  const items = new Map(initialItems.map(item => [item.titleId, item]));
  let revision = 1;
  return {
    'GET /streaming-services': (): StreamingServiceList => ({
      items: [NETFLIX, GLOBOPLAY],
    }),
    'GET /subscription-advice': () => createSubscriptionAdvice(),
    'GET /watchlist': ({query}): WatchlistDelta => ({
      revision,
      items: [...items.values()].filter(
        item => query.since !== undefined || !item.deleted,
      ),
    }),
    'POST /watchlist/sync': ({body}): Reward => {
      for (const change of (body as WatchlistUpload).changes) {
        const item =
          items.get(change.titleId) ??
          createWatchlistItem({
            title: createTitleSummary({id: change.titleId}),
          });
        items.set(change.titleId, {...item, ...change});
      }
      revision++;
      return createReward();
    },
  };
}
