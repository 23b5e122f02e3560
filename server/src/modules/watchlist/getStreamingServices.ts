import {uniq} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {equalsAnyPlaceholder} from '../../db/equalsAnyPlaceholder.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {streamingServices} from '../../db/schema/catalog.js';
import {
  streamingServiceColumns,
  type StreamingService,
} from '../catalog/streamingServiceSummary.js';

const getServicesQuery = memoizePerDatabase(database =>
  database
    .select(streamingServiceColumns)
    .from(streamingServices)
    .where(equalsAnyPlaceholder(streamingServices.id, 'serviceIds'))
    .orderBy(streamingServices.displayPriority, streamingServices.id)
    .prepare('list_streaming_services_by_id'),
);

/** Returns the services in display order. */
export async function getStreamingServices(
  queryable: Queryable,
  serviceIds: string[],
): Promise<StreamingService[]> {
  return getServicesQuery(queryable).execute({serviceIds: uniq(serviceIds)});
}
