import {gunzipSync} from 'node:zlib';
import {Agent, interceptors, request} from 'undici';
import {HttpStatusError} from './requestErrors.js';

export const USER_AGENT = 'MatineCatalogBot/1.0';
const MAX_REDIRECTIONS = 5;
const MIN_ERROR_STATUS = 300;

const dispatcher = new Agent().compose(
  interceptors.redirect({maxRedirections: MAX_REDIRECTIONS}),
);

interface RequestOptions {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  query?: Record<string, string | number>;
  body?: string;
  /** Limits the wait for the headers, and for each chunk of the body. */
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Resolves to the decompressed body. It avoids `fetch`, which takes several times the CPU per request. */
export async function sendRequest(
  url: string,
  {method = 'GET', headers, query, body, timeoutMs, signal}: RequestOptions,
): Promise<Buffer> {
  const response = await request(url, {
    dispatcher,
    method,
    headers: {'accept-encoding': 'gzip', 'user-agent': USER_AGENT, ...headers},
    query,
    body,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
    signal,
  });
  const bytes = Buffer.from(await response.body.arrayBuffer());
  // undici's `decompress` interceptor is experimental, and prints a warning in every process.
  const responseBody =
    response.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes;
  if (response.statusCode >= MIN_ERROR_STATUS) {
    throw new HttpStatusError(
      response.statusCode,
      responseBody,
      parseRetryAfterMs(String(response.headers['retry-after'] ?? 0)),
    );
  }
  return responseBody;
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string): number {
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds)
    ? Date.parse(header) - Date.now()
    : seconds * 1000;
  return delayMs > 0 ? delayMs : 0;
}
