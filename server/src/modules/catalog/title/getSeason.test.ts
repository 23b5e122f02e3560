import {expect, it} from 'vitest';
import {insertTitle} from '../../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';
import {seasons} from '../../../db/schema/catalog.js';

const {database, signIn} = await setUpTestServer();

it("returns the requested season's episodes in the user's language", async () => {
  const titleId = await insertTitle(database, {type: 'series'});
  const episode = {
    episodeNumber: 1,
    name: {pt: 'Bastidores', en: 'Backstage', es: 'Entre bastidores'},
    synopsis: null,
    airDate: '2008-01-20',
    runtimeMinutes: 58,
    stillPath: '/still.jpg',
  };
  await database.insert(seasons).values([
    {titleId, seasonNumber: 1, episodeCount: 7},
    {titleId, seasonNumber: 0, episodeCount: 1, episodes: [episode]},
  ]);
  const {api} = await signIn();

  const {body} = await api.get(`/titles/${titleId}/seasons/0`);

  expect(body.episodes).toEqual([{...episode, name: 'Bastidores'}]);
});
