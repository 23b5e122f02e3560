import {z} from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute.js';
import {streamingServiceIdSchema} from '../catalog/streamingServiceSummary.js';
import {getStreamingService} from './getStreamingService.js';
import {getSubscriptionAdvice} from './getSubscriptionAdvice.js';
import {listStreamingServices} from './listStreamingServices.js';
import {
  streamingServiceDetailsSchema,
  streamingServiceListSchema,
  subscriptionAdviceSchema,
} from './schemas.js';

export const streamingServiceRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/streaming-services',
    operationId: 'listStreamingServices',
    summary: 'Lists the services that have subscription titles, by priority',
    response: streamingServiceListSchema,
    handleRequest: async ({database}) => ({
      items: await listStreamingServices(database),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/streaming-services/:id',
    operationId: 'getStreamingService',
    summary: 'Returns a service, its highlights and its first page of titles',
    params: z.object({id: streamingServiceIdSchema}),
    response: streamingServiceDetailsSchema,
    handleRequest: (context, {params}) =>
      getStreamingService(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/subscription-advice',
    operationId: 'getSubscriptionAdvice',
    summary: 'Ranks services by the unwatched watchlist titles that each adds',
    response: subscriptionAdviceSchema,
    handleRequest: getSubscriptionAdvice,
  }),
];
