import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import type {
  AnswerRequest,
  MatchRequest,
  OfflineMatchUpload,
} from '../src/modules/matches/requestSchemas.js';
import type {AnswerOutcome, Match} from '../src/modules/matches/schemas.js';
import type {Progress} from '../src/modules/progress/schemas.js';
import type {TestUser} from './testServer.js';

// These match the defaults of `insertQuestions`.
export const CORRECT_INDEX = 0;
export const WRONG_INDEX = 1;
export const CORRECT_OPTION_KEY = 'value:1999';

export async function createMatch(
  {api}: TestUser,
  request: MatchRequest = {mode: 'competitive'},
): Promise<Match> {
  return (await api.post('/matches').send(request).expect(200)).body;
}

export async function serveQuestion(
  {api}: TestUser,
  {id}: Match,
): Promise<Match> {
  return (await api.post(`/matches/${id}/question`).expect(200)).body;
}

/** Creates a match and serves its first question. */
export async function startMatch(
  user: TestUser,
  request?: MatchRequest,
): Promise<Match> {
  return serveQuestion(user, await createMatch(user, request));
}

/** Answers the served question of `match`, correctly by default. */
export async function submitAnswer(
  {api}: TestUser,
  match: Match,
  overrides: Partial<AnswerRequest> = {},
): Promise<AnswerOutcome> {
  const request = {
    questionIndex: match.question?.index,
    optionIndex: CORRECT_INDEX,
    ...overrides,
  };
  return (
    await api.post(`/matches/${match.id}/answers`).send(request).expect(200)
  ).body;
}

/** Answers every remaining question and returns the match with its result. */
export async function finishMatch(
  user: TestUser,
  activeMatch: Match,
  overrides?: Partial<AnswerRequest>,
): Promise<Match> {
  let match = await serveQuestion(user, activeMatch);
  while (match.question) {
    await submitAnswer(user, match, overrides);
    match = await serveQuestion(user, match);
  }
  return match;
}

export async function playMatch(
  user: TestUser,
  request?: MatchRequest,
): Promise<Match> {
  return finishMatch(user, await createMatch(user, request));
}

/** By default the answers name unknown questions, which credits the date and no XP. */
export function uploadOfflineMatch(
  user: TestUser,
  overrides: Partial<OfflineMatchUpload> = {},
): Promise<Match> {
  return createMatch(user, {
    id: randomUUID(),
    offline: true,
    deviceDate: '2027-01-11',
    answers: range(5).map(index => ({
      questionId: `unknown:${index}`,
      optionKey: CORRECT_OPTION_KEY,
    })),
    ...overrides,
  });
}

export async function creditStreakDates(
  user: TestUser,
  dates: string[],
): Promise<void> {
  for (const deviceDate of dates) {
    await uploadOfflineMatch(user, {deviceDate});
  }
}

export async function fetchProgress({api}: TestUser): Promise<Progress> {
  return (await api.get('/progress').expect(200)).body;
}
