import {eq, sql} from 'drizzle-orm';
import {compact, keyBy, partition, sortBy, uniq} from 'es-toolkit';
import {users} from '../../db/schema/accounts.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import {ApiError} from '../../http/apiError.js';
import {UNAUTHORIZED} from '../../http/commonErrors.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {selectJsonArray} from '../../db/selectJsonArray.js';
import {
  streamingServiceColumns,
  type StreamingService,
} from '../catalog/streamingServiceSummary.js';
import {getTitleSummaries} from '../catalog/titleSummary.js';
import type {SubscriptionAdvice} from './schemas.js';

const MAX_SUGGESTION_COUNT = 8;
const MAX_TITLES_PER_SERVICE = 12;

interface UnwatchedItem {
  titleId: string;
  streamingServiceIds: string[];
}

interface RankedService {
  streamingService: StreamingService;
  titleCount: number;
  titleIds: string[];
}

const unwatchedItems = selectJsonArray(
  {
    titleId: watchlistItems.titleId,
    streamingServiceIds: sql<string[]>`ARRAY(
      SELECT offers.streaming_service_id FROM offers
      WHERE offers.title_id = watchlist_items.title_id AND offers.type = 'subscription'
    )`,
  },
  sql`FROM watchlist_items LEFT JOIN interactions USING (user_id, title_id)
    WHERE watchlist_items.user_id = users.id
      AND NOT watchlist_items.deleted AND interactions.watched IS NOT TRUE
    ORDER BY watchlist_items.added_at DESC, watchlist_items.title_id`,
);

const getAdviceQuery = memoizePerDatabase(database =>
  database
    .select({
      ownServiceIds: users.streamingServiceIds,
      items: unwatchedItems,
      services: selectJsonArray(
        streamingServiceColumns,
        sql`FROM streaming_services ORDER BY display_priority, id`,
      ),
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_subscription_advice'),
);

/** Equal counts keep the order of `services`. */
function rankServices(
  services: StreamingService[],
  items: UnwatchedItem[],
): RankedService[] {
  const countedServices = services.map(streamingService => {
    const offeredItems = items.filter(item =>
      item.streamingServiceIds.includes(streamingService.id),
    );
    return {
      streamingService,
      titleCount: offeredItems.length,
      titleIds: offeredItems
        .slice(0, MAX_TITLES_PER_SERVICE)
        .map(item => item.titleId),
    };
  });
  return sortBy(countedServices, [service => -service.titleCount]);
}

export async function getSubscriptionAdvice({
  database,
  locale,
  userId,
}: RequestContext): Promise<SubscriptionAdvice> {
  const [row] = await getAdviceQuery(database).execute({userId});
  if (!row) {
    throw new ApiError(UNAUTHORIZED);
  }
  const isOwnService = (id: string): boolean => row.ownServiceIds.includes(id);
  const [ownedServices, otherServices] = partition(row.services, ({id}) =>
    isOwnService(id),
  );
  const [coveredItems, uncoveredItems] = partition(row.items, item =>
    item.streamingServiceIds.some(isOwnService),
  );
  const rankedServices = [
    ...rankServices(ownedServices, coveredItems),
    ...rankServices(otherServices, uncoveredItems)
      .filter(service => service.titleCount > 0)
      .slice(0, MAX_SUGGESTION_COUNT),
  ];
  const titles = await getTitleSummaries(
    database,
    uniq(rankedServices.flatMap(service => service.titleIds)),
    locale,
  );
  const titlesById = keyBy(titles, title => title.id);
  const [ownServices, suggestions] = partition(
    rankedServices.map(({titleIds, ...service}) => ({
      ...service,
      titles: compact(titleIds.map(id => titlesById[id])),
    })),
    ({streamingService}) => isOwnService(streamingService.id),
  );
  return {
    unwatchedTitleCount: row.items.length,
    coveredTitleCount: coveredItems.length,
    suggestions,
    ownServices,
  };
}
