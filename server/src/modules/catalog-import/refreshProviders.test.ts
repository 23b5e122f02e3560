import {expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {setUpImportTest} from '../../../test/importTestContext.js';
import {DAY_MS} from '../../../test/libraryFactories.js';
import {createSubscriptionsBody} from '../../../test/tmdbFactories.js';
import {offers} from '../../db/schema/catalog.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import {PROVIDER_CYCLE_DAYS} from './refreshProviders.js';

const context = await setUpImportTest();
const {database, clock, responses, runJob} = context;

async function insertWatchlistedTitle(titleId) {
  const {userId} = await context.signIn();
  const now = clock.getCurrentTime();
  await insertTitle(database, {id: titleId});
  await setOffers(database, titleId, ['netflix']);
  await database.insert(watchlistItems).values({
    userId,
    titleId,
    addedAt: now,
    lastCheckedAt: now,
    updatedAt: now,
    revision: 1,
  });
}

it('replaces the offers of every watchlisted title', async () => {
  for (const id of [1, 2]) {
    await insertWatchlistedTitle(`movie:${id}`);
    responses.set(
      `/3/movie/${id}/watch/providers`,
      createSubscriptionsBody([307]),
    );
  }

  await runJob('refresh-providers');

  expect(
    (await database.select().from(offers)).map(
      offer => offer.streamingServiceId,
    ),
  ).toEqual(['globoplay', 'globoplay']);
});

it('removes the offers of a title that left Brazil', async () => {
  await insertWatchlistedTitle('series:1');
  responses.set('/3/tv/1/watch/providers', {results: {US: {}}});

  await runJob('refresh-providers');

  expect(await database.select().from(offers)).toEqual([]);
});

it.each([
  ['is refused', (_request, response) => response.sendStatus(403)],
  ['has an invalid body', {success: false}],
  ['finds no title', undefined],
])('keeps the stored offers when the request %s', async (_name, response) => {
  await insertWatchlistedTitle('movie:1');
  responses.set('/3/movie/1/watch/providers', response);

  await runJob('refresh-providers');

  expect(await database.select().from(offers)).toMatchObject([
    {streamingServiceId: 'netflix'},
  ]);
});

it('requests a title on no watchlist once per cycle', async () => {
  await insertTitle(database, {id: 'movie:1'});

  for (let dayIndex = 0; dayIndex < PROVIDER_CYCLE_DAYS; dayIndex++) {
    await runJob('refresh-providers');
    clock.advanceTime(DAY_MS);
  }

  expect(context.requestedPaths).toEqual(['/3/movie/1/watch/providers']);
});
