import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {beforeEach, expect, it} from 'vitest';
import {
  CORRECT_OPTION_KEY,
  creditStreakDates,
  fetchProgress,
  startMatch,
  submitAnswer,
  uploadOfflineMatch,
} from '../../../test/matchFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {practicePacks, questions} from '../../db/schema/questions.js';

const {database, clock, signIn} = await setUpTestServer();

let user;
let answers;
let packVersion = 0;

beforeEach(async () => {
  user = await signIn();
  const questionIds = await insertQuestions(database, 5);
  answers = questionIds.map(questionId => ({
    questionId,
    optionKey: CORRECT_OPTION_KEY,
  }));
});

async function publishPack() {
  await database.update(questions).set({isInPracticePack: true});
  await database
    .insert(practicePacks)
    .values({version: ++packVersion, publishedAt: clock.getCurrentTime()});
  return (await user.api.get('/practice-pack')).body;
}

it('extends a streak of 3 to 4 and leaves the ranking unchanged', async () => {
  await creditStreakDates(user, ['2027-01-08', '2027-01-09', '2027-01-10']);
  await submitAnswer(user, await startMatch(user));
  const {body: expectedRanking} = await user.api.get('/rankings/global');

  const {result} = await uploadOfflineMatch(user, {answers});

  expect(result.streakDays).toBe(4);
  expect((await user.api.get('/rankings/global')).body).toEqual(
    expectedRanking,
  );
});

it('rescores an upload as practice whatever it claims', async () => {
  answers[0].optionKey = 'value:2000';
  answers[1].optionKey = 'value:1900';

  const match = await uploadOfflineMatch(user, {
    answers,
    mode: 'competitive',
    score: 999,
  });

  expect(match).toMatchObject({
    mode: 'practice',
    result: {correctCount: 3, xpGained: 6, score: 0},
  });
});

it('credits a repeated upload once', async () => {
  const upload = {id: randomUUID(), answers};

  await Promise.all([
    uploadOfflineMatch(user, upload),
    uploadOfflineMatch(user, upload),
  ]);

  expect(await fetchProgress(user)).toMatchObject({xp: 10});
});

it('counts a repeated question id once', async () => {
  const {result} = await uploadOfflineMatch(user, {
    answers: Array(200).fill(answers[0]),
  });

  expect(result.xpGained).toBe(2);
});

it('gives no XP for a retired question', async () => {
  await database
    .update(questions)
    .set({retiredAt: clock.getCurrentTime()})
    .where(eq(questions.id, answers[0].questionId));

  const {result} = await uploadOfflineMatch(user, {answers});

  expect(result.xpGained).toBe(8);
});

it('credits the date of a match whose questions are unknown', async () => {
  const {result} = await uploadOfflineMatch(user);

  expect(result).toMatchObject({xpGained: 0, streakDays: 1});
});

it.each([
  [201, '2027-01-11'],
  [0, '2027-01-11'],
  [5, '0000-01-01'],
  [5, '2027-02-30'],
])(
  'refuses an upload of %i answers dated %s',
  async (answerCount, deviceDate) => {
    const upload = {
      id: randomUUID(),
      offline: true,
      deviceDate,
      answers: Array(answerCount).fill(answers[0]),
    };

    const response = await user.api.post('/matches').send(upload);

    expect(response.status).toBe(400);
  },
);

it('serves a pack whose answer keys score as correct', async () => {
  const pack = await publishPack();

  const {result} = await uploadOfflineMatch(user, {
    answers: pack.questions.map(({id, optionKeys, correctIndex}) => ({
      questionId: id,
      optionKey: optionKeys[correctIndex],
    })),
  });

  expect(result.xpGained).toBe(5 * pack.practiceXp);
});

it('omits the questions of a pack that the device already has', async () => {
  const {version} = await publishPack();

  const {body} = await user.api.get('/practice-pack').query({version});

  expect(body).toMatchObject({version, questions: []});
});

it('serves a new version of the pack as soon as it is published', async () => {
  await publishPack();
  await insertQuestions(database, 1);

  const pack = await publishPack();

  expect(pack.questions).toHaveLength(6);
});

it('gives an abandoned upload its XP and no streak date', async () => {
  const match = await uploadOfflineMatch(user, {
    answers: answers.slice(0, 2),
    abandoned: true,
  });

  expect(match).toMatchObject({
    status: 'abandoned',
    result: {xpGained: 4, streakDays: 0},
  });
});
