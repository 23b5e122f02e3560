import {defineRoute, type Route} from '../../http/defineRoute.js';
import {deleteAccount} from './deleteAccount.js';

export const accountDataRoutes: Route[] = [
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Deletes all data of the user and revokes every token',
    handleRequest: deleteAccount,
  }),
];
