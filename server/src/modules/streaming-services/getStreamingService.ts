import {eq} from 'drizzle-orm';
import {streamingServices} from '../../db/schema/catalog.js';
import {ApiError} from '../../http/apiError.js';
import {NOT_FOUND} from '../../http/commonErrors.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {streamingServiceColumns} from '../catalog/streamingServiceSummary.js';
import {browseTitles} from '../search/browseTitles.js';
import type {StreamingServiceDetails} from './schemas.js';

const HIGHLIGHT_COUNT = 5;

export async function getStreamingService(
  {database, locale}: RequestContext,
  streamingServiceId: string,
): Promise<StreamingServiceDetails> {
  const [[streamingService], page] = await Promise.all([
    database
      .select(streamingServiceColumns)
      .from(streamingServices)
      .where(eq(streamingServices.id, streamingServiceId)),
    browseTitles(database, locale, {streamingServiceId}),
  ]);
  if (!streamingService) {
    throw new ApiError(
      NOT_FOUND,
      `no streaming service has the id "${streamingServiceId}"`,
    );
  }
  return {
    ...streamingService,
    ...page,
    highlights: page.items
      .filter(title => title.backdropPath)
      .slice(0, HIGHLIGHT_COUNT),
  };
}
