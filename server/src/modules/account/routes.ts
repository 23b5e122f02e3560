import {defineRoute, type Route} from '../../http/defineRoute.js';
import {getAccount} from './getAccount.js';
import {accountChangesSchema, accountSchema} from './schemas.js';
import {updateAccount} from './updateAccount.js';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Returns the user and their settings',
    response: accountSchema,
    handleRequest: context => getAccount(context, context.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/account',
    operationId: 'updateAccount',
    summary: 'Changes the given settings and leaves the others',
    body: accountChangesSchema,
    handleRequest: (context, {body}) => updateAccount(context, body),
  }),
];
