import {range} from 'es-toolkit';
import {beforeEach, expect, it, vi} from 'vitest';
import {z} from 'zod';
import {getFakeSourceConfig} from '../../../../dev/fake-sources/startFakeSources.js';
import {HttpStatusError} from '../http/requestErrors.js';
import * as transport from '../http/sendRequest.js';
import {createTmdbClient, TmdbAccessError} from './createTmdbClient.js';

let sendRequestMock;

function createStatusError(statusCode, retryAfterMs = 0) {
  return new HttpStatusError(statusCode, Buffer.alloc(0), retryAfterMs);
}

function createMovieFetcher(overrides = {}) {
  const client = createTmdbClient({
    ...getFakeSourceConfig('http://127.0.0.1:0'),
    ...overrides,
  });
  return () => client.fetchResource('movie/1', z.unknown());
}

beforeEach(() => {
  vi.useFakeTimers({
    toFake: [
      'Date',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
    ],
  });
  sendRequestMock = vi
    .spyOn(transport, 'sendRequest')
    .mockResolvedValue(Buffer.from('{"id": 1}'));
});

it('names the variable when the token is missing', () => {
  expect(() => createMovieFetcher({TMDB_ACCESS_TOKEN: ''})).toThrow(
    'TMDB_ACCESS_TOKEN is not set',
  );
});

it('sends no more requests a second than the limit', async () => {
  const fetchMovie = createMovieFetcher({TMDB_REQUESTS_PER_SECOND: 2});

  range(6).forEach(fetchMovie);
  await vi.advanceTimersByTimeAsync(1500);

  expect(sendRequestMock).toHaveBeenCalledTimes(4);
});

it('holds every request until Retry-After has passed', async () => {
  const fetchMovie = createMovieFetcher();
  sendRequestMock.mockRejectedValueOnce(createStatusError(429, 10_000));

  const refusedRequest = fetchMovie();
  await vi.advanceTimersByTimeAsync(1000);
  const laterRequest = fetchMovie();
  await vi.advanceTimersByTimeAsync(8000);
  expect(sendRequestMock).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(2000);

  expect(await Promise.all([refusedRequest, laterRequest])).toEqual([
    {id: 1},
    {id: 1},
  ]);
});

it.each([
  ['a network error', 5, new Error('read ECONNRESET')],
  ['HTTP 500', 5, createStatusError(500)],
  ['HTTP 400', 1, createStatusError(400)],
])('fails on %s after %i attempts', async (_name, expectedCount, error) => {
  const fetchMovie = createMovieFetcher();
  sendRequestMock.mockRejectedValue(error);

  await Promise.allSettled([fetchMovie(), vi.advanceTimersByTimeAsync(60_000)]);

  expect(sendRequestMock).toHaveBeenCalledTimes(expectedCount);
});

it('accepts a TMDB_API_URL with a trailing slash', async () => {
  await createMovieFetcher({TMDB_API_URL: 'http://127.0.0.1:0/3/'})();

  expect(sendRequestMock.mock.lastCall[0]).toBe('http://127.0.0.1:0/3/movie/1');
});

it('stops the run when every request fails', async () => {
  const fetchMovie = createMovieFetcher();
  sendRequestMock.mockRejectedValue(createStatusError(503));

  const results = Promise.allSettled(range(50).map(fetchMovie));
  await vi.advanceTimersByTimeAsync(60_000);

  expect((await results).at(-1).reason).toBeInstanceOf(TmdbAccessError);
});
