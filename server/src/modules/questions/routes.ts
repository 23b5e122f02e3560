import {defineRoute, type Route} from '../../http/defineRoute.js';
import {getQuizScopes} from './getQuizScopes.js';
import {quizScopesSchema} from './schemas.js';

export const questionRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/quiz-scopes',
    operationId: 'getQuizScopes',
    summary:
      "Lists the builder's scopes with their question counts, capped at 200",
    response: quizScopesSchema,
    handleRequest: getQuizScopes,
  }),
];
