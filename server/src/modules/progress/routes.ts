import {defineRoute, type Route} from '../../http/defineRoute.js';
import {getProgress} from './getProgress.js';
import {progressSchema} from './schemas.js';

export const progressRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/progress',
    operationId: 'getProgress',
    summary: "Returns the user's XP, level and streak",
    response: progressSchema,
    handleRequest: getProgress,
  }),
];
