import {range} from 'es-toolkit';
import {beforeEach, expect, it, vi} from 'vitest';
import {z} from 'zod';
import {getFakeSourceConfig} from '../../../../dev/fake-sources/startFakeSources.js';
import {createTmdbClient, TmdbAccessError} from './createTmdbClient.js';

const fetchMock = vi.fn();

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
  fetchMock.mockReset().mockImplementation(async () => Response.json({id: 1}));
  vi.stubGlobal('fetch', fetchMock);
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

  expect(fetchMock).toHaveBeenCalledTimes(4);
});

it('holds every request until Retry-After has passed', async () => {
  const fetchMovie = createMovieFetcher();
  fetchMock.mockResolvedValueOnce(
    new Response(null, {status: 429, headers: {'retry-after': '10'}}),
  );

  const refusedRequest = fetchMovie();
  await vi.advanceTimersByTimeAsync(1000);
  const laterRequest = fetchMovie();
  await vi.advanceTimersByTimeAsync(8000);
  expect(fetchMock).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(2000);

  expect(await Promise.all([refusedRequest, laterRequest])).toEqual([
    {id: 1},
    {id: 1},
  ]);
});

it('stops the run when every request fails', async () => {
  const fetchMovie = createMovieFetcher();
  fetchMock.mockImplementation(async () => new Response(null, {status: 503}));

  const results = Promise.allSettled(range(50).map(fetchMovie));
  await vi.advanceTimersByTimeAsync(60_000);

  expect((await results).at(-1).reason).toBeInstanceOf(TmdbAccessError);
});
