import {defineRoute, type Route} from '../../http/defineRoute.js';
import {getProfile} from './getProfile.js';
import {profileSchema} from './schemas.js';

export const profileRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/profile',
    operationId: 'getProfile',
    summary:
      "Returns the user's progress, quiz statistics, recent titles and latest trophies",
    response: profileSchema,
    handleRequest: getProfile,
  }),
];
