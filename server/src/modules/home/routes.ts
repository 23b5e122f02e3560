import {defineRoute, type Route} from '../../http/defineRoute.js';
import {getHome} from './getHome.js';
import {homeSchema} from './schemas.js';

export const homeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/home',
    operationId: 'getHome',
    summary: 'Returns every section of the Home screen',
    response: homeSchema,
    handleRequest: getHome,
  }),
];
