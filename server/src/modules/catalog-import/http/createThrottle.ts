import {delay, noop} from 'es-toolkit';
import PQueue from 'p-queue';
import {HttpStatusError} from './requestErrors.js';

type Throttle = (send: () => Promise<Buffer>) => Promise<Buffer>;

/** Returns a function that calls `send` within the rate limit. One response's `Retry-After` delays every later call. */
export function createThrottle(requestsPerSecond: number): Throttle {
  const intervalCap = Math.ceil(requestsPerSecond);
  const rateLimiter = new PQueue({
    intervalCap,
    interval: (1000 * intervalCap) / requestsPerSecond,
    strict: true,
  });
  let retryAfterDelay = Promise.resolve();

  return async send => {
    await rateLimiter.add(noop);
    await retryAfterDelay;
    try {
      return await send();
    } catch (error) {
      if (error instanceof HttpStatusError && error.retryAfterMs > 0) {
        retryAfterDelay = delay(error.retryAfterMs);
      }
      throw error;
    }
  };
}
