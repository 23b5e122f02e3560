import {sum} from 'es-toolkit';
import {expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {
  insertNumberedTitles,
  MINUTE_MS,
} from '../../../test/libraryFactories.js';
import {creditStreakDates, startMatch} from '../../../test/matchFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer, type TestUser} from '../../../test/testServer.js';
import {markTitle, uploadResults} from '../../../test/trophyFactories.js';
import {profileSchema} from './schemas.js';

const server = await setUpTestServer();
const {database, clock} = server;

async function fetchProfile(user: TestUser) {
  return profileSchema.parse((await user.api.get('/profile').expect(200)).body);
}

it('returns an empty profile for a new user', async () => {
  const user = await server.signIn({displayName: 'sessao.dupla'});

  const profile = await fetchProfile(user);

  expect(profile).toMatchObject({
    displayName: 'sessao.dupla',
    progress: {level: 1, longestStreak: 0},
    accuracy: null,
    matchCount: 0,
    bestGenres: [],
    watched: {count: 0, recentItems: []},
    trophyCount: 0,
    latestTrophies: [],
  });
});

it('includes repeated questions in the accuracy', async () => {
  const user = await server.signIn();
  const questionIds = await insertQuestions(database, 5);
  await uploadResults(user, questionIds, [1, 1, 0, 0, 0]);
  await uploadResults(user, questionIds);

  const {accuracy} = await fetchProfile(user);

  expect(accuracy).toEqual({answerCount: 10, correctCount: 7, percent: 70});
});

it('ranks the genres that have at least 10 answers by accuracy', async () => {
  const user = await server.signIn();
  await uploadResults(
    user,
    await insertQuestions(database, 10, {genreIds: [35]}),
    [0, 0],
  );
  await uploadResults(
    user,
    await insertQuestions(database, 10, {genreIds: [27]}),
    [0],
  );
  await uploadResults(
    user,
    await insertQuestions(database, 9, {genreIds: [18]}),
  );

  const {bestGenres} = await fetchProfile(user);

  expect(bestGenres).toMatchObject([
    {genre: {name: 'Terror'}, accuracy: {percent: 90}},
    {genre: {name: 'Comédia'}, accuracy: {percent: 80}},
  ]);
});

it('maps matches from the Monday 25 weeks ago to the current Brazil date', async () => {
  const user = await server.signIn();
  await creditStreakDates(user, ['2027-01-09', '2027-01-11', '2027-01-11']);
  clock.setTime('2027-01-12T23:30:00-03:00');

  const {heatMap} = await fetchProfile(user);

  expect(heatMap.startDate).toBe('2026-07-20');
  expect(heatMap.matchCounts).toHaveLength(25 * 7 + 2);
  expect(heatMap.matchCounts.slice(-4)).toEqual([1, 0, 2, 0]);
});

it('counts finished matches only', async () => {
  const user = await server.signIn();
  await uploadResults(user, await insertQuestions(database, 10));
  await startMatch(user);

  const {matchCount, heatMap} = await fetchProfile(user);

  expect([matchCount, sum(heatMap.matchCounts)]).toEqual([1, 1]);
});

it('counts all watched titles and lists the 10 latest', async () => {
  const user = await server.signIn();
  const titleIds = await insertNumberedTitles(server, 12);
  for (const titleId of titleIds) {
    await markTitle(server, user, titleId, {watched: true});
  }

  const {watched} = await fetchProfile(user);

  expect(watched.count).toBe(12);
  expect(watched.recentItems.map(item => item.title.id)).toEqual(
    titleIds.slice(2).reverse(),
  );
});

it('lists only the user’s own ratings, with their stars', async () => {
  const [user, otherUser] = [await server.signIn(), await server.signIn()];
  const titleId = await insertTitle(database, {name: 'Tubarão'});
  await user.api.post('/ratings').send({titleId, stars: 4});
  await otherUser.api.post('/ratings').send({titleId, stars: 1});

  const {ratings} = await fetchProfile(user);

  expect(ratings).toMatchObject({
    count: 1,
    recentItems: [{title: {name: 'Tubarão'}, stars: 4}],
  });
});

it('omits deleted ratings and removed favorites', async () => {
  const user = await server.signIn();
  const titleId = await insertTitle(database);
  await user.api.post('/ratings').send({titleId, stars: 4});
  await markTitle(server, user, titleId, {favorite: true});
  await markTitle(server, user, titleId, {favorite: false});
  await user.api.delete(`/ratings/${titleId}`);

  const profile = await fetchProfile(user);

  expect(profile).toMatchObject({
    ratings: {count: 0, recentItems: []},
    favorites: {count: 0, recentItems: []},
  });
});

it('lists the latest trophies first', async () => {
  const user = await server.signIn();
  await markTitle(server, user, await insertTitle(database), {favorite: true});
  clock.advanceTime(MINUTE_MS);
  await uploadResults(user, await insertQuestions(database, 5));

  const profile = await fetchProfile(user);

  expect(profile).toMatchObject({
    trophyCount: 2,
    latestTrophies: [
      {name: 'Luz, câmera, ação'},
      {name: 'Amor à primeira vista'},
    ],
  });
});
