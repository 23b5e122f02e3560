import {defineRoute, type Route} from '../../http/defineRoute.js';
import {getRanking} from './getRanking.js';
import {
  rankingParamsSchema,
  rankingQuerySchema,
  rankingSchema,
} from './schemas.js';

export const rankingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/rankings/:period',
    operationId: 'getRanking',
    summary: "Returns a page of a ranking and the user's position in it",
    params: rankingParamsSchema,
    query: rankingQuerySchema,
    response: rankingSchema,
    handleRequest: (context, {params, query}) =>
      getRanking(context, params.period, query.cursor),
  }),
];
