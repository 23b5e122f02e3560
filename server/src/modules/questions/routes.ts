import {z} from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute.js';
import {titleIdSchema} from '../catalog/titleSummary.js';
import {countQuestions} from './countQuestions.js';
import {getQuizScopes} from './getQuizScopes.js';
import {questionCountSchema, quizScopesSchema} from './schemas.js';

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
  defineRoute({
    method: 'get',
    path: '/questions/count',
    operationId: 'countTitleQuestions',
    summary: 'Counts the questions available for a quiz about one title',
    query: z.object({titleId: titleIdSchema}),
    response: questionCountSchema,
    handleRequest: async ({database, userId}, {query}) => ({
      questionCount: await countQuestions(database, query, userId),
    }),
  }),
];
