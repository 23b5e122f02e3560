import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import {z} from 'zod';
import type {AppContext} from '../context.js';
import type {Locale} from '../i18n/locale.js';
import {ApiError} from './apiError.js';
import {
  createAuthentication,
  getSession,
  type Session,
} from './authentication.js';
import {INVALID_REQUEST} from './commonErrors.js';
import {getRequestLocale} from './getRequestLocale.js';

export const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

export interface PublicRequestContext extends AppContext {
  locale: Locale;
  /** The clock's time when the handler starts. */
  now: Date;
  clientAddress: string;
}

export interface RequestContext extends PublicRequestContext, Session {}

interface RouteContract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** Names the function in the app's generated client. */
  operationId: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  maxBodyBytes?: number;
  /** Without a schema, the route answers 204. */
  response?: z.ZodType<Result>;
}

interface RouteDefinition<
  Context,
  Params,
  Query,
  Body,
  Result,
> extends RouteContract<Params, Query, Body, Result> {
  handleRequest(
    context: Context,
    input: {params: Params; query: Query; body: Body},
  ): Promise<NoInfer<Result>>;
}

export interface Route {
  contract: RouteContract;
  isPublic: boolean;
  createHandlers(context: AppContext): RequestHandler[];
}

function parseInput<Input>(
  schema: z.ZodType<Input> | undefined,
  value: unknown,
): Input {
  if (!schema) {
    return value as Input;
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ApiError(
      INVALID_REQUEST,
      z.prettifyError({issues: result.error.issues.slice(0, 1)}),
    );
  }
  return result.data;
}

function createRouteHandlers<Context, Params, Query, Body, Result>(
  definition: RouteDefinition<Context, Params, Query, Body, Result>,
  createContext: (request: Request, response: Response) => Context,
): RequestHandler[] {
  const {body, maxBodyBytes = DEFAULT_MAX_BODY_BYTES} = definition;
  return [
    ...(body ? [express.json({limit: maxBodyBytes})] : []),
    async (request, response) => {
      const result = await definition.handleRequest(
        createContext(request, response),
        {
          params: parseInput(definition.params, request.params),
          query: parseInput(definition.query, request.query),
          body: parseInput(body, request.body),
        },
      );
      if (definition.response) {
        response.json(result);
      } else {
        response.status(204).end();
      }
    },
  ];
}

function createPublicContext(
  context: AppContext,
  request: Request,
): PublicRequestContext {
  return {
    ...context,
    locale: getRequestLocale(request),
    now: context.clock.getCurrentTime(),
    clientAddress: request.ip ?? '',
  };
}

/** One definition gives a route its validation, its handler's types and its OpenAPI entry. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<RequestContext, Params, Query, Body, Result>,
): Route {
  return {
    contract: definition,
    isPublic: false,
    createHandlers: context => [
      createAuthentication(context.database),
      ...createRouteHandlers(definition, (request, response) => ({
        ...createPublicContext(context, request),
        ...getSession(response),
      })),
    ],
  };
}

/** Like `defineRoute`, for a route that needs no bearer token. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<
    PublicRequestContext,
    Params,
    Query,
    Body,
    Result
  >,
): Route {
  return {
    contract: definition,
    isPublic: true,
    createHandlers: context =>
      createRouteHandlers(definition, request =>
        createPublicContext(context, request),
      ),
  };
}
