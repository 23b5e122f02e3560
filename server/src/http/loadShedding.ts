import type {RequestHandler} from 'express';
import type {Database} from '../db/database.js';
import {ApiError} from './apiError.js';
import {SERVER_OVERLOADED} from './commonErrors.js';

/** An instance clears this backlog in a few seconds, before the app's 8-second timeout. */
export const MAX_WAITING_QUERY_COUNT = 500;
const RETRY_AFTER_SECONDS = 5;

/** Refuses a request, before it reads or writes anything, while too many queries wait for a pool connection. */
export function createLoadShedding({$client: pool}: Database): RequestHandler {
  return (request, response, next) => {
    // A failed health check would move this instance's load to the others.
    if (
      pool.waitingCount > MAX_WAITING_QUERY_COUNT &&
      request.path !== '/health'
    ) {
      response.set('Retry-After', String(RETRY_AFTER_SECONDS));
      throw new ApiError(
        SERVER_OVERLOADED,
        `waitingCount must be at most ${MAX_WAITING_QUERY_COUNT}, but is ${pool.waitingCount}`,
      );
    }
    next();
  };
}
