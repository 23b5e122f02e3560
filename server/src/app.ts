import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {pinoHttp} from 'pino-http';
import type {AppContext} from './context.js';
import {ApiError} from './http/apiError.js';
import {NOT_FOUND} from './http/commonErrors.js';
import {createErrorHandler} from './http/errorHandler.js';
import {createLoadShedding} from './http/loadShedding.js';
import {routes} from './routes.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.trustedProxyCount);
  // No response is cached, so hashing each one for an ETag would be wasted.
  app.set('etag', false);
  app.use(helmet());
  app.use(compression());
  // A phone's HTTP cache would keep an account's responses after sign-out, and iOS can reuse them unchecked.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(
    pinoHttp({
      logger: context.logger,
      // Headers and query strings hold tokens and search text, so neither is logged.
      serializers: {
        req: request => ({
          method: request.method,
          path: request.url.split('?')[0],
        }),
        res: response => ({statusCode: response.statusCode}),
      },
    }),
  );
  app.use(createLoadShedding(context.database));
  for (const {contract, createHandlers} of routes) {
    app[contract.method](contract.path, ...createHandlers(context));
  }
  app.use(() => {
    throw new ApiError(NOT_FOUND);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
