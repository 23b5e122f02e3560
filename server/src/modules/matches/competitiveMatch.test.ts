import {range} from 'es-toolkit';
import {beforeEach, describe, expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {
  createMatch,
  fetchProgress,
  serveQuestion,
  startMatch,
  submitAnswer,
  WRONG_INDEX,
} from '../../../test/matchFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {LATENCY_TOLERANCE_MS, QUESTION_TIMEOUT_MS} from './matchRules.js';

const {database, clock, signIn} = await setUpTestServer();
const OVERDUE_MS = QUESTION_TIMEOUT_MS + LATENCY_TOLERANCE_MS + 1;

let user;

beforeEach(async () => {
  user = await signIn({email: 'ana@example.com'});
  await insertQuestions(database, 5);
});

describe('the timer', () => {
  it.each([
    [0, 20],
    [1, 19],
    [3_000, 19],
    [27_000, 11],
    [27_001, 10],
    [32_000, 10],
  ])(
    'scores a correct answer after %i ms with %i points',
    async (elapsedMs, expectedPoints) => {
      const match = await startMatch(user);
      clock.advanceTime(elapsedMs);

      const outcome = await submitAnswer(user, match);

      expect(outcome).toMatchObject({
        points: expectedPoints,
        xpGained: expectedPoints,
      });
    },
  );

  it('scores a timeout as wrong and advances the match', async () => {
    const match = await startMatch(user);
    clock.advanceTime(QUESTION_TIMEOUT_MS);

    await submitAnswer(user, match, {optionIndex: null});

    expect(await serveQuestion(user, match)).toMatchObject({
      answerResults: [false],
      score: 0,
      question: {index: 1},
    });
  });

  it('scores an answer after the deadline as a timeout', async () => {
    const match = await startMatch(user);
    clock.advanceTime(OVERDUE_MS);

    const outcome = await submitAnswer(user, match);

    expect(outcome).toMatchObject({
      optionIndex: null,
      isCorrect: false,
      points: 0,
    });
  });

  it('scores an overdue question when the match is read', async () => {
    const match = await startMatch(user);
    clock.advanceTime(OVERDUE_MS);

    const {body} = await user.api.get(`/matches/${match.id}`);

    expect(body).toMatchObject({answerResults: [false], question: null});
  });

  it('keeps running when another device serves the question again', async () => {
    const match = await startMatch(user);
    clock.advanceTime(9_000);

    const {question} = await serveQuestion(
      await signIn({email: 'ana@example.com'}),
      match,
    );

    expect(question).toEqual({...match.question, remainingMs: 21_000});
  });

  it('does not run between an answer and the next question', async () => {
    const match = await startMatch(user);
    await submitAnswer(user, match);
    clock.advanceTime(OVERDUE_MS);

    const {question} = await serveQuestion(user, match);

    expect(question).toMatchObject({
      index: 1,
      remainingMs: QUESTION_TIMEOUT_MS,
    });
  });
});

describe('an answer', () => {
  it('is final, and a second one returns the same outcome', async () => {
    const match = await startMatch(user);
    const firstOutcome = await submitAnswer(user, match, {
      optionIndex: WRONG_INDEX,
    });

    expect(await submitAnswer(user, match)).toEqual(firstOutcome);
  });

  it('is credited once when it is sent concurrently', async () => {
    const match = await startMatch(user);

    const outcomes = await Promise.all(
      range(6).map(() => submitAnswer(user, match)),
    );

    expect(
      outcomes.map(outcome => outcome.rankingStrip.currentUser.points),
    ).toEqual(Array(6).fill(20));
    expect(await fetchProgress(user)).toMatchObject({xp: 20});
  });

  it('ignores the time and points that the device claims', async () => {
    const match = await startMatch(user);
    clock.advanceTime(29_000);

    const outcome = await submitAnswer(user, match, {ms: 0, points: 999});

    expect(outcome.points).toBe(10);
  });

  it.each([0, 1, 199])(
    'is refused for question %i before it is served',
    async questionIndex => {
      const match = await createMatch(user);

      const {body} = await user.api
        .post(`/matches/${match.id}/answers`)
        .send({questionIndex, optionIndex: 0});

      expect(body.code).toBe('question_not_served');
    },
  );

  it('is refused after quitting', async () => {
    const match = await startMatch(user);
    await user.api.post(`/matches/${match.id}/quit`);

    const {body} = await user.api
      .post(`/matches/${match.id}/answers`)
      .send({questionIndex: 0, optionIndex: 0});

    expect(body.code).toBe('match_ended');
  });
});

describe('a question whose answer is a title', () => {
  beforeEach(async () => {
    const titleId = await insertTitle(database, {
      id: 'movie:603',
      backdropPath: '/matrix.jpg',
      posterPath: '/matrix.jpg',
    });
    await insertQuestions(database, 5, {
      titleId,
      kind: 'quote',
      template: 'quoteTitle',
    });
  });

  it('is not revealed by any response before the answer', async () => {
    const match = await startMatch(user, {mode: 'quote'});

    const responses = [
      await user.api.post('/matches').send({id: match.id, mode: 'quote'}),
      await user.api.post(`/matches/${match.id}/question`),
      await user.api.get(`/matches/${match.id}`),
      await user.api.get('/play'),
      await user.api.post(`/matches/${match.id}/quit`),
    ];

    expect(responses.every(response => response.ok)).toBe(true);
    expect(responses.map(response => response.text).join()).not.toMatch(
      /movie:603|matrix\.jpg|correctIndex|explanation/,
    );
  });

  it('is revealed with its image by the answer', async () => {
    const match = await startMatch(user, {mode: 'quote'});

    const outcome = await submitAnswer(user, match, {optionIndex: WRONG_INDEX});

    expect(outcome).toMatchObject({
      correctIndex: 0,
      title: {id: 'movie:603', backdropPath: '/matrix.jpg'},
    });
  });
});
