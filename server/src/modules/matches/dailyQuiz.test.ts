import {beforeEach, expect, it, vi} from 'vitest';
import {
  createMatch,
  fetchProgress,
  finishMatch,
  playMatch,
  startMatch,
  submitAnswer,
} from '../../../test/matchFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {titles} from '../../db/schema/catalog.js';
import {matches} from '../../db/schema/matches.js';
import {invalidateCatalogCache} from '../catalog/catalogCache.js';

const {database, clock, signIn} = await setUpTestServer();
const DAILY = {mode: 'daily'};

let user;

beforeEach(async () => {
  user = await signIn();
  await insertQuestions(database, 12);
});

it('gives 10 points per correct answer, with no timer or bonus', async () => {
  const match = await startMatch(user, DAILY);
  clock.advanceTime(600_000);

  await finishMatch(user, match);

  expect((await user.api.get('/daily-quiz')).body).toMatchObject({
    state: 'finished',
    matchId: match.id,
    score: 100,
  });
});

it('returns the first result instead of starting a second attempt', async () => {
  const firstMatch = await playMatch(user, DAILY);

  expect(await createMatch(user, DAILY)).toEqual(firstMatch);
});

it('creates one attempt for concurrent starts', async () => {
  await Promise.all([createMatch(user, DAILY), createMatch(user, DAILY)]);

  expect(await database.$count(matches)).toBe(1);
});

it('resumes from the same question after quitting', async () => {
  const match = await startMatch(user, DAILY);
  await submitAnswer(user, match);

  await user.api.post(`/matches/${match.id}/quit`);

  expect(await startMatch(user, DAILY)).toMatchObject({
    id: match.id,
    question: {index: 1},
  });
});

it('counts for Monday when it starts at 23:59 and finishes on Tuesday', async () => {
  clock.setTime('2027-01-11T23:59:00-03:00');
  const match = await startMatch(user, DAILY);
  clock.setTime('2027-01-12T00:02:00-03:00');

  await finishMatch(user, match);

  expect(await fetchProgress(user)).toMatchObject({
    lastStreakDate: '2027-01-11',
  });
  expect((await user.api.get('/daily-quiz')).body).toMatchObject({
    date: '2027-01-12',
    state: 'unplayed',
  });
});

it('has the same 10 questions in Manaus, Recife and Lisbon while the bank grows', async () => {
  clock.setTime('2027-01-11T22:30:00-03:00');

  for (const timeZone of [
    'America/Manaus',
    'America/Recife',
    'Europe/Lisbon',
  ]) {
    vi.stubEnv('TZ', timeZone);
    await createMatch(await signIn(), DAILY);
    await insertQuestions(database, 5);
  }

  const rows = await database
    .select({date: matches.date, questionIds: matches.questionIds})
    .from(matches);
  expect(rows[0].questionIds).toHaveLength(10);
  expect(rows).toEqual(
    Array(3).fill({date: '2027-01-11', questionIds: rows[0].questionIds}),
  );
});

it('asks nothing about the two posters on the Play hub', async () => {
  await database.update(titles).set({posterPath: '/poster.jpg'});
  invalidateCatalogCache(database);
  const {body: hub} = await user.api.get('/play');

  const {result} = await playMatch(user, DAILY);

  const quizTitleIds = result.review.map(({title}) => title.id);
  expect(
    hub.posterTitles.filter(({id}) => !quizTitleIds.includes(id)),
  ).toHaveLength(2);
});
