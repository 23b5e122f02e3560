import {defineRoute, type Route} from '../../http/defineRoute.js';
import {getTrophies} from './getTrophies.js';
import {trophyQuerySchema, trophyRoomSchema} from './schemas.js';

export const trophyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/trophies',
    operationId: 'getTrophies',
    summary:
      "Returns the user's trophy counts and a page of trophies with their progress",
    query: trophyQuerySchema,
    response: trophyRoomSchema,
    handleRequest: (context, {query}) => getTrophies(context, query),
  }),
];
