import {attempt} from 'es-toolkit';
import PQueue from 'p-queue';
import {z} from 'zod';
import type {CatalogSourceConfig} from '../../../config.js';
import {createThrottle} from '../http/createThrottle.js';
import {joinUrl} from '../http/joinUrl.js';
import {describeRequestError, HttpStatusError} from '../http/requestErrors.js';
import {retryRequest} from '../http/retryRequest.js';
import {sendRequest} from '../http/sendRequest.js';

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
  const throttleRequest = createThrottle(config.TMDB_REQUESTS_PER_SECOND);
  const requestQueue = new PQueue({concurrency: CONCURRENCY});
  let consecutiveFailureCount = 0;
  let accessError: TmdbAccessError | undefined;

  function recordFailure(error: unknown): void {
    const status = error instanceof HttpStatusError ? error.statusCode : null;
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
      const sendGetRequest = (): Promise<Buffer> =>
        sendRequest(joinUrl(config.TMDB_API_URL, path), {
          headers: {authorization: `Bearer ${config.TMDB_ACCESS_TOKEN}`},
          query: searchParams,
          timeoutMs: TIMEOUT_MS,
        });
      const body = await requestQueue.add(async () => {
        if (accessError) {
          throw accessError;
        }
        try {
          const responseBody = await retryRequest(
            () => throttleRequest(sendGetRequest),
            RETRY_LIMIT,
          );
          consecutiveFailureCount = 0;
          return responseBody;
        } catch (error) {
          recordFailure(error);
          if (isNotFoundError(error)) {
            return null;
          }
          throw accessError ?? error;
        }
      });
      return body === null ? null : schema.parse(JSON.parse(body.toString()));
    },
  };
}

function isNotFoundError(error: unknown): boolean {
  if (!(error instanceof HttpStatusError) || error.statusCode !== 404) {
    return false;
  }
  const [, body] = attempt<unknown, Error>(() =>
    JSON.parse(error.body.toString()),
  );
  return notFoundBodySchema.safeParse(body).success;
}
