import {expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';

const {database, clock, signIn} = await setUpTestServer();

async function addWatchlistTitle(
  api,
  streamingServiceIds,
  {deleted = false} = {},
) {
  const titleId = await insertTitle(database);
  await setOffers(database, titleId, streamingServiceIds);
  const now = clock.getCurrentTime();
  await api.post('/watchlist/sync').send({
    clientTimestamp: now,
    changes: [{titleId, deleted, updatedAt: now}],
  });
  return titleId;
}

it("ranks services by the titles that they add to the user's own", async () => {
  const {api} = await signIn({streamingServiceIds: ['netflix']});
  await addWatchlistTitle(api, ['netflix', 'globoplay', 'looke']);
  await addWatchlistTitle(api, ['netflix', 'globoplay']);
  const sharedId = await addWatchlistTitle(api, ['mubi', 'globoplay']);
  await addWatchlistTitle(api, ['mubi']);

  const {body} = await api.get('/subscription-advice');

  expect(body.suggestions).toMatchObject([
    {streamingService: {id: 'mubi'}, titleCount: 2},
    {
      streamingService: {id: 'globoplay'},
      titleCount: 1,
      titles: [{id: sharedId}],
    },
  ]);
});

it('reports an own service whose listed titles are all watched', async () => {
  const {api} = await signIn({streamingServiceIds: ['mubi', 'netflix']});
  await addWatchlistTitle(api, ['netflix']);
  const titleId = await addWatchlistTitle(api, ['mubi']);
  await api.post('/ratings').send({titleId, stars: 5});

  const {body} = await api.get('/subscription-advice');

  expect(body.ownServices).toMatchObject([
    {streamingService: {id: 'netflix'}, titleCount: 1},
    {streamingService: {id: 'mubi'}, titleCount: 0, titles: []},
  ]);
});

it("ignores rentals, removed titles and other users' watchlists", async () => {
  const {api} = await signIn();
  await setOffers(
    database,
    await addWatchlistTitle(api, []),
    ['apple'],
    'rent',
  );
  await addWatchlistTitle(api, ['mubi'], {deleted: true});
  await addWatchlistTitle((await signIn()).api, ['netflix']);

  const {body} = await api.get('/subscription-advice');

  expect(body).toMatchObject({unwatchedTitleCount: 1, suggestions: []});
});

it('follows a change of offers before the availability job runs', async () => {
  const {api} = await signIn();
  await setOffers(database, await addWatchlistTitle(api, ['netflix']), [
    'mubi',
  ]);

  const {body} = await api.get('/subscription-advice');

  expect(body.suggestions).toMatchObject([{streamingService: {id: 'mubi'}}]);
});

it('counts every title of a service but returns at most 12', async () => {
  const {api} = await signIn();
  await Promise.all(
    Array.from({length: 13}, () => addWatchlistTitle(api, ['mubi'])),
  );

  const [suggestion] = (await api.get('/subscription-advice')).body.suggestions;

  expect(suggestion.titleCount).toBe(13);
  expect(suggestion.titles).toHaveLength(12);
});
