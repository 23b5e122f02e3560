import {expect, it} from 'vitest';
import {
  insertCredit,
  insertPerson,
  insertTitle,
  localizeText,
  setOffers,
} from '../../../../test/catalogFactories.js';
import {insertQuestions} from '../../../../test/questionFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';
import {seasons, titleFacts, titles} from '../../../db/schema/catalog.js';
import {titleDetailsSchema} from './schemas.js';

const server = await setUpTestServer();
const {database} = server;

async function getTitle(titleId, language = 'pt-BR') {
  const {api} = await server.signIn();
  return (
    await api
      .get(`/titles/${titleId}`)
      .set('Accept-Language', language)
      .expect(200)
  ).body;
}

it('returns every documented field for a title with no details', async () => {
  const title = await getTitle(await insertTitle(database, {year: null}));

  expect(titleDetailsSchema.parse(title)).toEqual(title);
});

it('localizes the name, genres and countries', async () => {
  const titleId = await insertTitle(database, {
    name: {pt: 'O Espelho', en: 'Mirror', es: 'El espejo'},
    genreIds: [36],
    countryCodes: ['SU', 'DE'],
  });

  expect(await getTitle(titleId, 'es-MX')).toMatchObject({
    name: 'El espejo',
    genres: [{name: 'Historia'}],
    countries: [{name: 'Unión Soviética'}, {name: 'Alemania'}],
  });
});

it('keeps a movie apart from the series with the same number', async () => {
  await insertTitle(database, {id: 'movie:605', name: 'Matrix Revolutions'});
  await insertTitle(database, {id: 'series:605', name: 'Sabrina'});

  expect(await getTitle('series:605')).toMatchObject({name: 'Sabrina'});
});

it('groups offers by type', async () => {
  const titleId = await insertTitle(database);
  await setOffers(database, titleId, ['netflix']);
  await setOffers(database, titleId, ['apple'], 'rent');

  const {offers} = await getTitle(titleId);

  expect(offers).toEqual({
    subscription: [
      {id: 'netflix', name: 'Netflix', nameGender: 'feminine', logoPath: null},
    ],
    rent: [
      {id: 'apple', name: 'Apple', nameGender: 'masculine', logoPath: null},
    ],
    buy: [],
  });
});

it('lists the cast in billing order with their characters', async () => {
  const titleId = await insertTitle(database);
  for (const [character, billingOrder] of [
    ['Trinity', 1],
    ['Neo', 0],
  ]) {
    const personId = await insertPerson(database);
    await insertCredit(database, {
      titleId,
      personId,
      role: 'cast',
      character,
      billingOrder,
    });
  }

  const {cast} = await getTitle(titleId);

  expect(cast).toMatchObject([{character: 'Neo'}, {character: 'Trinity'}]);
});

it('lists each crew member once, with the director first', async () => {
  const titleId = await insertTitle(database);
  const composerId = await insertPerson(database);
  const directorId = await insertPerson(database);
  await insertCredit(database, {
    titleId,
    personId: composerId,
    role: 'composer',
  });
  await insertCredit(database, {titleId, personId: directorId, role: 'writer'});
  await insertCredit(database, {
    titleId,
    personId: directorId,
    role: 'director',
  });

  const {crew} = await getTitle(titleId);

  expect(crew).toMatchObject([
    {id: directorId, roles: ['director', 'writer']},
    {id: composerId, roles: ['composer']},
  ]);
});

it("lists videos in the user's language first, and trailers before clips", async () => {
  const videos = [
    ['en', 'trailer'],
    ['pt', 'clip'],
    ['pt', 'trailer'],
  ].map(([language, type]) => ({
    language,
    type,
    name: type,
    youtubeKey: `${language}-${type}`,
  }));

  const title = await getTitle(
    await insertTitle(database, {details: {videos}}),
  );

  expect(title.videos.map(video => video.youtubeKey)).toEqual([
    'pt-trailer',
    'pt-clip',
    'en-trailer',
  ]);
});

it('lists awards won before nominations', async () => {
  const titleId = await insertTitle(database);
  const awards = ['nominated', 'won'].map(outcome => ({
    awardId: 'Q1',
    name: localizeText('Oscar'),
    year: 2000,
    outcome,
  }));
  await database
    .insert(titleFacts)
    .values({titleId, awards, fetchedAt: new Date(0)});

  const title = await getTitle(titleId);

  expect(title.awards).toMatchObject([
    {outcome: 'won'},
    {outcome: 'nominated'},
  ]);
});

it('lists the specials after the numbered seasons', async () => {
  const titleId = await insertTitle(database, {type: 'series'});
  await database
    .insert(seasons)
    .values(
      [0, 1, 2].map(seasonNumber => ({titleId, seasonNumber, episodeCount: 8})),
    );

  const title = await getTitle(titleId);

  expect(title.seasons.map(season => season.seasonNumber)).toEqual([1, 2, 0]);
});

it("counts the title's questions except those that the title itself answers", async () => {
  const titleId = await insertTitle(database);
  await insertQuestions(database, 12, {titleId});
  await insertQuestions(database, 2, {titleId, template: 'actorTitle'});

  expect(await getTitle(titleId)).toMatchObject({questionCount: 12});
});

it("returns the viewer's own rating", async () => {
  const titleId = await insertTitle(database);
  const {api} = await server.signIn();
  await api.post('/ratings').send({titleId, stars: 4, review: 'Ótimo'});

  const {body} = await api.get(`/titles/${titleId}`);

  expect(body.viewer).toMatchObject({
    favorite: false,
    watched: true,
    rating: {stars: 4, review: 'Ótimo'},
  });
});

it("shows another user's rating in the aggregate only", async () => {
  const titleId = await insertTitle(database);
  const {api} = await server.signIn();
  await api.post('/ratings').send({titleId, stars: 4, review: 'Ótimo'});

  expect(await getTitle(titleId)).toMatchObject({
    ratingAggregate: {count: 1, sum: 4},
    viewer: {watched: false, rating: null},
  });
});

it('returns no rating after the viewer deletes it', async () => {
  const titleId = await insertTitle(database);
  const {api} = await server.signIn();
  await api.post('/ratings').send({titleId, stars: 4});
  await api.delete(`/ratings/${titleId}`);

  const {body} = await api.get(`/titles/${titleId}`);

  expect(body.viewer).toMatchObject({watched: true, rating: null});
});

it('opens a title deleted upstream only for a user who listed it', async () => {
  const titleId = await insertTitle(database);
  const [owner, otherUser] = [await server.signIn(), await server.signIn()];
  const now = server.clock.getCurrentTime();
  await owner.api.post('/watchlist/sync').send({
    clientTimestamp: now,
    changes: [{titleId, deleted: false, updatedAt: now}],
  });

  await database.update(titles).set({deletedAt: now});

  expect((await owner.api.get(`/titles/${titleId}`)).status).toBe(200);
  expect((await otherUser.api.get(`/titles/${titleId}`)).status).toBe(404);
});
