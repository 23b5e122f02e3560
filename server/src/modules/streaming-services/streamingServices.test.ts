import {expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {streamingServices} from '../../db/schema/catalog.js';
import {indexTitles} from '../search/indexTitles.js';

const {database, signIn} = await setUpTestServer();

async function insertStreamingTitle(streamingServiceIds, overrides) {
  const titleId = await insertTitle(database, overrides);
  await setOffers(database, titleId, streamingServiceIds);
  await indexTitles(database, [titleId]);
  return titleId;
}

it('lists services by priority', async () => {
  await database
    .insert(streamingServices)
    .values({id: 'mubi', name: 'MUBI', displayPriority: 9});
  await insertStreamingTitle(['mubi', 'netflix']);
  const {api} = await signIn();

  const {body} = await api.get('/streaming-services');

  expect(body.items).toMatchObject([{id: 'netflix'}, {id: 'mubi'}]);
});

it('omits a service that has only rentals or deleted titles', async () => {
  await setOffers(database, await insertTitle(database), ['apple'], 'rent');
  await insertStreamingTitle(['mubi'], {deletedAt: new Date(0)});
  const {api} = await signIn();

  const {body} = await api.get('/streaming-services');

  expect(body.items).toEqual([]);
});

it("lists a service's own titles and highlights those with a backdrop", async () => {
  const popularId = await insertStreamingTitle(['netflix'], {
    popularity: 90,
    voteCount: 900,
  });
  const highlightId = await insertStreamingTitle(['netflix'], {
    backdropPath: '/a.jpg',
  });
  await insertStreamingTitle(['mubi'], {backdropPath: '/b.jpg'});
  const {api} = await signIn();

  const {body} = await api.get('/streaming-services/netflix');

  expect(body).toMatchObject({
    name: 'Netflix',
    items: [{id: popularId}, {id: highlightId}],
    highlights: [{id: highlightId}],
  });
});

it('answers 404 for an unknown service', async () => {
  const {api} = await signIn();

  expect((await api.get('/streaming-services/unknown')).status).toBe(404);
});
