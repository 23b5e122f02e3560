import {expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {
  DAY_MS,
  MINUTE_MS,
  signInDevice,
} from '../../../test/libraryFactories.js';
import {
  fetchProgress,
  playMatch,
  startMatch,
  submitAnswer,
  uploadOfflineMatch,
} from '../../../test/matchFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer, type TestUser} from '../../../test/testServer.js';
import {
  getTrophyRoom,
  listTrophies,
  markTitle,
  uploadResults,
} from '../../../test/trophyFactories.js';
import {TROPHIES_BY_ID} from './definitions/trophyDefinitions.js';

const server = await setUpTestServer();
const {database, clock} = server;

async function getProgressValue(user: TestUser, trophyId: string) {
  const {category, tier} = TROPHIES_BY_ID.get(trophyId) ?? {};
  const trophies = await listTrophies(user, {category, tier});
  return trophies.find(({id}) => id === trophyId)?.progress?.value;
}

it('returns an unlock only with the action that earned it', async () => {
  const user = await server.signIn();
  const favoriteNewTitle = async () =>
    (
      await markTitle(server, user, await insertTitle(database), {
        favorite: true,
      })
    ).body;

  const rewards = [await favoriteNewTitle(), await favoriteNewTitle()];

  expect(rewards).toMatchObject([
    {unlockedTrophies: [{name: 'Amor à primeira vista', tier: 'bronze'}]},
    {unlockedTrophies: []},
  ]);
});

it('gives no XP for a trophy', async () => {
  const user = await server.signIn();

  await uploadOfflineMatch(user);

  expect((await getTrophyRoom(user)).unlockedCount).toBeGreaterThan(0);
  expect(await fetchProgress(user)).toMatchObject({xp: 0});
});

it('credits exactly the scopes that contain the title', async () => {
  const user = await server.signIn();
  const titleId = await insertTitle(database, {
    type: 'series',
    isDrama: true,
    year: 2020,
    genreIds: [27],
    countryCodes: ['KR'],
  });

  await markTitle(server, user, titleId, {watched: true});

  const {nearlyEarned} = await getTrophyRoom(user, {category: 'catalog'});
  expect(nearlyEarned.map(trophy => trophy.name)).toEqual([
    'Maratona de séries',
    'Maratona de doramas',
    'Maratona de terror',
    'Maratona dos anos 2020',
    'Maratona coreana',
    'Já vi esse filme',
  ]);
});

it('counts a title once when favorite is toggled', async () => {
  const user = await server.signIn();
  const titleId = await insertTitle(database);

  for (const favorite of [true, false, true]) {
    await markTitle(server, user, titleId, {favorite});
  }

  expect(await getProgressValue(user, 'favorites:silver')).toBe(1);
});

it('counts a title once when it returns to the watchlist', async () => {
  const user = await signInDevice(server);
  const titleId = await insertTitle(database);

  for (const editWatchlist of [
    user.addTitle,
    user.removeTitle,
    user.addTitle,
  ]) {
    clock.advanceTime(MINUTE_MS);
    await editWatchlist(titleId);
  }

  expect(await getProgressValue(user, 'listed:silver')).toBe(1);
});

it('counts a question once, at its first correct answer', async () => {
  const user = await server.signIn();
  const questionIds = await insertQuestions(database, 5);
  await uploadResults(user, questionIds, [1, 1, 0, 0, 0]);

  await uploadResults(user, questionIds, [1, 1, 1, 0, 0]);

  expect(await getProgressValue(user, 'correctAnswers:bronze')).toBe(3);
});

it('counts a match once when its upload is retried', async () => {
  const user = await server.signIn();
  const {id} = await uploadOfflineMatch(user);

  await uploadOfflineMatch(user, {id});

  expect(await getProgressValue(user, 'matches:silver')).toBe(1);
});

it('does not count a match that was quit', async () => {
  const user = await server.signIn();
  await insertQuestions(database, 10);
  const match = await startMatch(user);
  await submitAnswer(user, match);

  await user.api.post(`/matches/${match.id}/quit`).expect(200);

  expect(await getProgressValue(user, 'matches:bronze')).toBe(0);
});

it('does not count a builder match as a perfect match', async () => {
  const user = await server.signIn();
  await insertQuestions(database, 5);

  await playMatch(user, {
    mode: 'custom',
    scope: {decade: 1990, mode: 'competitive'},
    questionCount: 5,
  });

  expect(await getProgressValue(user, 'perfectMatches:bronze')).toBe(0);
});

it('keeps the best week’s points instead of adding weeks', async () => {
  const user = await server.signIn();
  await insertQuestions(database, 10);
  await playMatch(user);
  clock.advanceTime(7 * DAY_MS);

  await submitAnswer(user, await startMatch(user));

  expect(await getProgressValue(user, 'weeklyPoints:bronze')).toBe(200);
});
