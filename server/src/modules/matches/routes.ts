import {z} from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute.js';
import {createMatch} from './createMatch.js';
import {dailyQuizSchema, getDailyQuiz} from './getDailyQuiz.js';
import {getMatch} from './getMatch.js';
import {getPlayHub, playHubSchema} from './getPlayHub.js';
import {getPracticePack, practicePackSchema} from './getPracticePack.js';
import {quitMatch} from './quitMatch.js';
import {reportMatchQuestion} from './reportMatchQuestion.js';
import {
  answerRequestSchema,
  matchParamsSchema,
  matchRequestSchema,
  questionReportSchema,
} from './requestSchemas.js';
import {answerOutcomeSchema, matchSchema} from './schemas.js';
import {serveQuestion} from './serveQuestion.js';
import {submitAnswer} from './submitAnswer.js';

export const matchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/play',
    operationId: 'getPlayHub',
    summary: 'Returns everything that the Play hub shows',
    response: playHubSchema,
    handleRequest: getPlayHub,
  }),
  defineRoute({
    method: 'get',
    path: '/daily-quiz',
    operationId: 'getDailyQuiz',
    summary: "Returns the state of the user's attempt at today's quiz",
    response: dailyQuizSchema,
    handleRequest: getDailyQuiz,
  }),
  defineRoute({
    method: 'get',
    path: '/practice-pack',
    operationId: 'getPracticePack',
    summary: 'Returns the questions and rules for offline practice',
    query: z.object({version: z.coerce.number().int().min(0).optional()}),
    response: practicePackSchema,
    handleRequest: (context, {query}) =>
      getPracticePack(context, query.version),
  }),
  defineRoute({
    method: 'post',
    path: '/matches',
    operationId: 'createMatch',
    summary: 'Starts a match, or uploads one that was finished offline',
    body: matchRequestSchema,
    response: matchSchema,
    handleRequest: (context, {body}) => createMatch(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/matches/:id',
    operationId: 'getMatch',
    summary: "Returns a match's state or result without starting a timer",
    params: matchParamsSchema,
    response: matchSchema,
    handleRequest: (context, {params}) => getMatch(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/matches/:id/question',
    operationId: 'serveQuestion',
    summary:
      'Serves the first unanswered question and starts its timer once, or returns the result',
    params: matchParamsSchema,
    response: matchSchema,
    handleRequest: (context, {params}) => serveQuestion(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/matches/:id/answers',
    operationId: 'submitAnswer',
    summary: 'Scores the first answer to a served question',
    params: matchParamsSchema,
    body: answerRequestSchema,
    response: answerOutcomeSchema,
    handleRequest: (context, {params, body}) =>
      submitAnswer(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/matches/:id/quit',
    operationId: 'quitMatch',
    summary: 'Ends a match and keeps what it earned; a daily quiz only pauses',
    params: matchParamsSchema,
    response: matchSchema,
    handleRequest: (context, {params}) => quitMatch(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/matches/:id/reports',
    operationId: 'reportQuestion',
    summary: 'Reports a served question to the editors',
    params: matchParamsSchema,
    body: questionReportSchema,
    handleRequest: (context, {params, body}) =>
      reportMatchQuestion(context, params.id, body),
  }),
];
