import {isNotNull, sql} from 'drizzle-orm';
import type {Database} from '../../db/database.js';
import {streamingServices} from '../../db/schema/catalog.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {
  streamingServiceColumns,
  type StreamingService,
} from '../catalog/streamingServiceSummary.js';

// ORDER BY and LIMIT force one index lookup per service; EXISTS can scan all offers.
const firstSubscriptionTitleId = sql`(
  SELECT offers.title_id FROM offers JOIN titles ON titles.id = offers.title_id
  WHERE offers.streaming_service_id = streaming_services.id
    AND offers.type = 'subscription' AND titles.deleted_at IS NULL
  ORDER BY offers.title_id LIMIT 1
)`;

const getServicesQuery = memoizePerDatabase(database =>
  database
    .select(streamingServiceColumns)
    .from(streamingServices)
    .where(isNotNull(firstSubscriptionTitleId))
    .orderBy(streamingServices.displayPriority, streamingServices.id)
    .prepare('list_subscription_services'),
);

export function listStreamingServices(
  database: Database,
): Promise<StreamingService[]> {
  return getServicesQuery(database).execute();
}
