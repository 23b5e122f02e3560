import {defineRoute, type Route} from '../../http/defineRoute.js';
import {deleteAccount} from './deleteAccount.js';
import {exportAccountData} from './exportAccountData.js';
import {exportedFileSchema, exportParamsSchema} from './schemas.js';

export const accountDataRoutes: Route[] = [
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Deletes all data of the user and revokes every token',
    handleRequest: deleteAccount,
  }),
  defineRoute({
    method: 'get',
    path: '/account/export/:format',
    operationId: 'exportAccountData',
    summary:
      'Returns all data of the user as JSON, or their lists and ratings as CSV',
    params: exportParamsSchema,
    response: exportedFileSchema,
    handleRequest: (context, {params}) =>
      exportAccountData(context, params.format),
  }),
];
