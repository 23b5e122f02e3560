import {delay, noop} from 'es-toolkit';
import ky, {HTTPError, type KyInstance} from 'ky';
import PQueue from 'p-queue';
import {z} from 'zod';
import type {CatalogSourceConfig} from '../../../config.js';

/** TMDB allows about 20 connections per IP address. */
const CONCURRENCY = 16;
const TIMEOUT_MS = 30_000;
const RETRY_LIMIT = 4;
const MAX_CONSECUTIVE_FAILURES = 30;
const TOKEN_FIX =
  'Set it to the API Read Access Token (not the API key) from https://www.themoviedb.org/settings/api.';

/** A 404 without this body comes from a wrong URL or a proxy, and says nothing about the id. */
const notFoundBodySchema = z.object({status_code: z.literal([6, 34])});

/** No request to TMDB can succeed, so the run stops instead of skipping a record. */
export class TmdbAccessError extends Error {}

export interface TmdbClient {
  /** Resolves to null when TMDB has no such resource. */
  fetchResource<Body>(
    path: string,
    schema: z.ZodType<Body>,
    searchParams?: Record<string, string | number>,
  ): Promise<Body | null>;
}

export function createTmdbClient(config: CatalogSourceConfig): TmdbClient {
  if (!config.TMDB_ACCESS_TOKEN) {
    throw new TmdbAccessError(`TMDB_ACCESS_TOKEN is not set. ${TOKEN_FIX}`);
  }
  const http = createThrottledHttpClient(config);
  const requestQueue = new PQueue({concurrency: CONCURRENCY});
  let consecutiveFailureCount = 0;
  let accessError: TmdbAccessError | undefined;

  function recordFailure(error: unknown): void {
    const status = error instanceof HTTPError ? error.response.status : null;
    consecutiveFailureCount = status === 404 ? 0 : consecutiveFailureCount + 1;
    if (status === 401) {
      accessError = new TmdbAccessError(
        `TMDB rejected TMDB_ACCESS_TOKEN. ${TOKEN_FIX}`,
      );
    } else if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURES) {
      accessError = new TmdbAccessError(
        `${MAX_CONSECUTIVE_FAILURES} consecutive requests to ${config.TMDB_API_URL} failed (${describeRequestError(error)}). Check TMDB_API_URL and the network, then run the command again to resume.`,
      );
    }
  }

  return {
    fetchResource: async (path, schema, searchParams) => {
      const body = await requestQueue.add(async () => {
        if (accessError) {
          throw accessError;
        }
        try {
          const response = await http.get(path, {searchParams});
          consecutiveFailureCount = 0;
          return await response.text();
        } catch (error) {
          recordFailure(error);
          if (await isNotFoundError(error)) {
            return null;
          }
          throw accessError ?? error;
        }
      });
      return body === null ? null : schema.parse(JSON.parse(body));
    },
  };
}

export function describeRequestError(error: unknown): string {
  if (error instanceof HTTPError) {
    return `HTTP ${error.response.status}`;
  }
  return error instanceof z.ZodError ? z.prettifyError(error) : String(error);
}

async function isNotFoundError(error: unknown): Promise<boolean> {
  if (!(error instanceof HTTPError) || error.response.status !== 404) {
    return false;
  }
  const body: unknown = await error.response.json().catch(noop);
  return notFoundBodySchema.safeParse(body).success;
}

function createThrottledHttpClient(config: CatalogSourceConfig): KyInstance {
  const intervalCap = Math.ceil(config.TMDB_REQUESTS_PER_SECOND);
  const rateLimiter = new PQueue({
    intervalCap,
    interval: (1000 * intervalCap) / config.TMDB_REQUESTS_PER_SECOND,
    strict: true,
  });
  // ky delays only the refused request; `Retry-After` applies to all of them.
  let retryAfterDelay = Promise.resolve();

  return ky.create({
    prefixUrl: config.TMDB_API_URL,
    headers: {authorization: `Bearer ${config.TMDB_ACCESS_TOKEN}`},
    timeout: TIMEOUT_MS,
    retry: {limit: RETRY_LIMIT, retryOnTimeout: true},
    hooks: {
      beforeRequest: [
        async () => {
          await rateLimiter.add(noop);
          await retryAfterDelay;
        },
      ],
    },
    fetch: async (request, options) => {
      const response = await fetch(request, options);
      const retryAfterSeconds = Number(response.headers.get('retry-after'));
      if (retryAfterSeconds > 0) {
        retryAfterDelay = delay(retryAfterSeconds * 1000);
      }
      return response;
    },
  });
}
