import {uniq} from 'es-toolkit';
import {equalsAny} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {streamingServices} from '../../db/schema/catalog.js';
import {
  streamingServiceColumns,
  type StreamingService,
} from '../catalog/streamingServiceSummary.js';

/** Returns the services in display order. */
export async function getStreamingServices(
  queryable: Queryable,
  serviceIds: string[],
): Promise<StreamingService[]> {
  return queryable
    .select(streamingServiceColumns)
    .from(streamingServices)
    .where(equalsAny(streamingServices.id, uniq(serviceIds)))
    .orderBy(streamingServices.displayPriority, streamingServices.id);
}
