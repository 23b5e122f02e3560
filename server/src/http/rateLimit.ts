import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Database} from '../db/database.js';
import {hashText} from '../modules/auth/hashText.js';
import {ApiError} from './apiError.js';
import {TOO_MANY_REQUESTS} from './commonErrors.js';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

function createLimiter(
  database: Database,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
}

/** Counts one request for `subject` and throws a 429 past the limit. The subject is stored hashed. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(database, limit).consume(hashText(subject));
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes
      ? new ApiError(TOO_MANY_REQUESTS)
      : rejection;
  }
}

/** Reverses one `consumeRateLimit` call. */
export async function refundRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(database, limit).reward(hashText(subject));
}
