import {defineRoute, type Route} from '../../http/defineRoute.js';
import {rewardSchema} from '../sync/schemas.js';
import {getWatchlist} from './getWatchlist.js';
import {
  watchlistDeltaSchema,
  watchlistQuerySchema,
  watchlistUploadSchema,
} from './schemas.js';
import {syncWatchlist} from './syncWatchlist.js';

const MAX_UPLOAD_BYTES = 1024 * 1024;

export const watchlistRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/watchlist/sync',
    operationId: 'syncWatchlist',
    summary:
      "Applies a device's watchlist edits; the latest edit of a title wins",
    body: watchlistUploadSchema,
    maxBodyBytes: MAX_UPLOAD_BYTES,
    response: rewardSchema,
    handleRequest: (context, {body}) => syncWatchlist(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/watchlist',
    operationId: 'getWatchlist',
    summary:
      'Returns the whole watchlist, or the changes after a revision with their tombstones',
    query: watchlistQuerySchema,
    response: watchlistDeltaSchema,
    handleRequest: (context, {query}) => getWatchlist(context, query.since),
  }),
];
