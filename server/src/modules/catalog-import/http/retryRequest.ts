import {retry} from 'es-toolkit';
import {HttpStatusError} from './requestErrors.js';

const TRANSIENT_STATUSES = [408, 429, 500, 502, 503, 504];
const INITIAL_BACKOFF_MS = 300;

/** Repeats `send` after a network error, a timeout or a transient status, with exponential backoff or after `Retry-After`. */
export function retryRequest(
  send: () => Promise<Buffer>,
  retryLimit: number,
  signal?: AbortSignal,
): Promise<Buffer> {
  return retry(send, {
    retries: retryLimit,
    signal,
    shouldRetry: error =>
      !(error instanceof HttpStatusError) ||
      TRANSIENT_STATUSES.includes(error.statusCode),
    delay: (attemptIndex, error) =>
      Math.max(
        INITIAL_BACKOFF_MS * 2 ** attemptIndex,
        error instanceof HttpStatusError ? error.retryAfterMs : 0,
      ),
  });
}
