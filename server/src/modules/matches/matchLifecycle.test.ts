import {randomUUID} from 'node:crypto';
import {sumBy} from 'es-toolkit';
import {beforeEach, expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {
  createMatch,
  fetchProgress,
  finishMatch,
  playMatch,
  startMatch,
  submitAnswer,
  WRONG_INDEX,
} from '../../../test/matchFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {matches} from '../../db/schema/matches.js';
import {questionReports} from '../../db/schema/questions.js';
import {addXp} from '../progress/addXp.js';

const {database, clock, signIn} = await setUpTestServer();

let user;
let titleId;

beforeEach(async () => {
  user = await signIn();
  titleId = await insertTitle(database);
  await insertQuestions(database, 12, {titleId});
});

function buildCustomRequest(mode, questionCount = 12) {
  return {mode: 'custom', scope: {titleId, mode}, questionCount};
}

it('creates one match for concurrent requests with the same id', async () => {
  const request = {id: randomUUID(), mode: 'competitive'};

  await Promise.all([createMatch(user, request), createMatch(user, request)]);

  expect(await database.select().from(matches)).toMatchObject([
    {id: request.id, status: 'active'},
  ]);
});

it('uses each question once when questionCount equals the size of the scope', async () => {
  await createMatch(user, buildCustomRequest('competitive'));

  const [match] = await database.select().from(matches);
  expect(new Set(match.questionIds).size).toBe(12);
});

it.each([
  [4, 'invalid_request'],
  [13, 'not_enough_questions'],
  [201, 'invalid_request'],
])(
  'refuses questionCount %i for a scope of 12',
  async (questionCount, expectedCode) => {
    const {body} = await user.api
      .post('/matches')
      .send(buildCustomRequest('practice', questionCount));

    expect(body.code).toBe(expectedCode);
  },
);

it('blocks a scope with 3 questions', async () => {
  titleId = await insertTitle(database);
  await insertQuestions(database, 3, {titleId});

  const {body} = await user.api
    .post('/matches')
    .set('Accept-Language', 'en')
    .send(buildCustomRequest('practice', 5));

  expect(body.message).toBe('Not enough questions yet');
});

it.each(['practice', 'competitive'])(
  'gives XP but no points for a question already answered in %s mode',
  async mode => {
    await playMatch(user, buildCustomRequest(mode));
    const match = await startMatch(user, buildCustomRequest('competitive'));

    const outcome = await submitAnswer(user, match);

    expect(match.question.isRepeat).toBe(true);
    expect(outcome).toMatchObject({xpGained: 20, points: 0});
  },
);

it('gives scoped practice no timer and no points', async () => {
  const match = await startMatch(user, buildCustomRequest('practice'));
  clock.advanceTime(600_000);

  expect(await submitAnswer(user, match)).toMatchObject({
    xpGained: 2,
    points: 0,
    rankingStrip: null,
  });
});

it('credits the device date when scoped practice finishes', async () => {
  const match = await createMatch(user, buildCustomRequest('practice', 5));

  await finishMatch(user, match, {deviceDate: '2027-01-12'});

  expect(await fetchProgress(user)).toMatchObject({
    lastStreakDate: '2027-01-12',
  });
});

it('shows the level-up when a practice answer crosses 50 XP', async () => {
  await addXp(database, user.userId, 49);
  const match = await startMatch(user, buildCustomRequest('practice', 5));
  await submitAnswer(user, match);

  const {result} = await finishMatch(user, match, {optionIndex: WRONG_INDEX});

  expect(result).toMatchObject({
    xpGained: 2,
    levelBefore: {level: 1, xp: 49},
    levelAfter: {level: 2, xp: 51},
  });
});

it('lists the trophies that a match unlocked', async () => {
  const {result} = await playMatch(user);

  const {body: hub} = await user.api.get('/play');
  expect(hub.unlockedTrophyCount).toBeGreaterThan(0);
  expect(result.unlockedTrophies).toHaveLength(hub.unlockedTrophyCount);
});

it("reviews an answer with its title's current subscription services", async () => {
  const match = await playMatch(user, buildCustomRequest('practice', 5));
  await setOffers(database, titleId, ['netflix']);
  await setOffers(database, titleId, ['apple-tv'], 'rent');

  const {body} = await user.api.get(`/matches/${match.id}`);

  expect(body.result.review[0]).toMatchObject({
    title: {id: titleId},
    streamingServices: [{id: 'netflix'}],
  });
});

it('keeps the XP of a quit match and credits no streak', async () => {
  const match = await startMatch(user, buildCustomRequest('practice'));
  await submitAnswer(user, match);

  const {body} = await user.api.post(`/matches/${match.id}/quit`);

  expect(body).toMatchObject({
    status: 'abandoned',
    result: {xpGained: 2, streakDays: 0, review: [{questionIndex: 0}]},
  });
});

it('abandons the previous match, but not a paused daily quiz, when another starts', async () => {
  const previousMatch = await startMatch(user);
  await startMatch(user, {mode: 'daily'});
  clock.advanceTime(1000);

  const match = await createMatch(user);

  expect((await user.api.get(`/matches/${previousMatch.id}`)).body.status).toBe(
    'abandoned',
  );
  expect((await user.api.get('/play')).body).toMatchObject({
    dailyQuiz: {state: 'paused'},
    unfinishedMatch: {id: match.id},
  });
});

it('stores a report about a served question', async () => {
  const match = await startMatch(user);

  await user.api
    .post(`/matches/${match.id}/reports`)
    .send({questionIndex: 0, reason: 'unclear'})
    .expect(204);

  expect(await database.select().from(questionReports)).toMatchObject([
    {reason: 'unclear'},
  ]);
});

it("answers 404 on every route for another user's match", async () => {
  const {id} = await startMatch(user);
  const {api} = await signIn();

  const responses = await Promise.all([
    api.get(`/matches/${id}`),
    api.post('/matches').send({id, mode: 'competitive'}),
    api.post(`/matches/${id}/question`),
    api.post(`/matches/${id}/answers`).send({questionIndex: 0, optionIndex: 0}),
    api
      .post(`/matches/${id}/reports`)
      .send({questionIndex: 0, reason: 'other'}),
    api.post(`/matches/${id}/quit`),
  ]);

  expect(responses.map(response => response.status)).toEqual(
    Array(6).fill(404),
  );
});

it('keeps XP and all three rankings equal to a recount of the answers', async () => {
  for (const mode of ['competitive', 'daily', 'practice', 'competitive']) {
    const match = await startMatch(user, {mode});
    clock.advanceTime(7_000);
    await finishMatch(user, match);
  }

  const answers = (await database.select().from(matches)).flatMap(
    match => match.answers,
  );
  expect((await fetchProgress(user)).xp).toBe(
    sumBy(answers, answer => answer.xp),
  );
  for (const period of ['global', 'weekly', 'monthly']) {
    const {body} = await user.api.get(`/rankings/${period}`);
    expect(body.currentUser.points).toBe(
      sumBy(answers, answer => answer.points),
    );
  }
});
