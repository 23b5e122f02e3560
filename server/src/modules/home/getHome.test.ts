import {expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {trendingTitles} from '../../db/schema/catalog.js';
import {stories} from '../../db/schema/editorial.js';
import {homeSchema} from './schemas.js';

const {database, clock, signIn} = await setUpTestServer();

async function getHome(language = 'pt') {
  const {api} = await signIn();
  return (await api.get('/home').set('Accept-Language', language).expect(200))
    .body;
}

function createVideo(youtubeKey, overrides = {}) {
  return {
    youtubeKey,
    name: 'Trailer',
    type: 'trailer',
    language: 'pt',
    ...overrides,
  };
}

it('returns every documented section on an empty catalog', async () => {
  const home = await getHome();

  expect(homeSchema.parse(home)).toEqual(home);
});

it('completes the trending titles with the most popular', async () => {
  const trendingId = await insertTitle(database, {popularity: 1});
  const obscureId = await insertTitle(database, {popularity: 2});
  const popularId = await insertTitle(database, {popularity: 90});
  await database
    .insert(trendingTitles)
    .values({position: 1, titleId: trendingId});

  const {trending} = await getHome();

  expect(trending.map(title => title.id)).toEqual([
    trendingId,
    popularId,
    obscureId,
  ]);
});

it('starts the trailer feed with current releases', async () => {
  await insertTitle(database, {
    popularity: 90,
    details: {videos: [createVideo('classic')]},
  });
  await insertTitle(database, {
    releaseDateBR: '2027-01-21',
    details: {videos: [createVideo('upcoming')]},
  });

  const {trailers} = await getHome();

  expect(trailers).toMatchObject([
    {youtubeKey: 'upcoming'},
    {youtubeKey: 'classic'},
  ]);
});

it("selects the trailer in the user's language, and never a clip", async () => {
  await insertTitle(database, {
    details: {videos: [createVideo('clip', {type: 'clip'})]},
  });
  await insertTitle(database, {
    details: {
      videos: [
        createVideo('original', {language: 'en'}),
        createVideo('dubbed'),
      ],
    },
  });

  const {trailers} = await getHome();

  expect(trailers).toMatchObject([{youtubeKey: 'dubbed'}]);
});

it('omits a title deleted upstream from every section', async () => {
  const titleId = await insertTitle(database, {
    releaseDateBR: '2027-01-11',
    deletedAt: new Date(0),
    details: {videos: [createVideo('key')]},
  });
  await database.insert(trendingTitles).values({position: 1, titleId});

  expect(await getHome()).toMatchObject({
    trailers: [],
    weekReleases: [],
    todayReleases: [],
    trending: [],
  });
});

it("changes today's releases at midnight in Brazil", async () => {
  await insertTitle(database, {releaseDateBR: '2027-01-11'});
  await insertTitle(database, {releaseDateBR: '2027-01-12'});
  clock.setTime('2027-01-11T23:59:59-03:00');
  const previousHome = await getHome();

  clock.advanceTime(1000);

  expect(previousHome.todayReleases).toMatchObject([
    {releaseDateBR: '2027-01-11'},
  ]);
  expect((await getHome()).todayReleases).toMatchObject([
    {releaseDateBR: '2027-01-12'},
  ]);
});

it('caches each language separately', async () => {
  await insertTitle(database, {
    name: {pt: 'Tubarão', en: 'Jaws', es: 'Tiburón'},
  });
  await getHome('pt');

  expect((await getHome('en')).trending).toMatchObject([{name: 'Jaws'}]);
});

it('shows a new story while the catalog sections are cached', async () => {
  await getHome();

  await database.insert(stories).values({
    id: 'new',
    title: 'New',
    body: 'Text',
    publishedAt: clock.getCurrentTime(),
  });

  expect((await getHome()).stories).toMatchObject([{id: 'new'}]);
});

it('shows the last title only to the user who opened it', async () => {
  const lastTitleId = await insertTitle(database);
  const {api} = await signIn();

  await api.put('/resume').send({lastTitleId});

  expect((await api.get('/home')).body.lastTitle).toMatchObject({
    id: lastTitleId,
  });
  expect((await getHome()).lastTitle).toBeNull();
});
