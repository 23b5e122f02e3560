import type supertest from 'supertest';
import type {Match} from '../src/modules/matches/schemas.js';
import type {
  Trophy,
  TrophyQuery,
  TrophyRoom,
} from '../src/modules/trophies/schemas.js';
import {CORRECT_OPTION_KEY, uploadOfflineMatch} from './matchFactories.js';
import type {TestServer, TestUser} from './testServer.js';

export async function getTrophyRoom(
  user: TestUser,
  query: TrophyQuery = {},
): Promise<TrophyRoom> {
  return (await user.api.get('/trophies').query(query).expect(200)).body;
}

/** Follows every cursor. */
export async function listTrophies(
  user: TestUser,
  query: TrophyQuery = {},
): Promise<Trophy[]> {
  const {items, nextCursor} = await getTrophyRoom(user, query);
  return nextCursor
    ? [...items, ...(await listTrophies(user, {...query, cursor: nextCursor}))]
    : items;
}

/** Advances the clock first, so that the edit outranks the previous one. */
export function markTitle(
  {clock}: TestServer,
  user: TestUser,
  titleId: string,
  fields: {favorite?: boolean; watched?: boolean},
): supertest.Test {
  clock.advanceTime(1000);
  const updatedAt = clock.getCurrentTime();
  return user.api
    .put(`/interactions/${titleId}`)
    .send({...fields, updatedAt, clientTimestamp: updatedAt})
    .expect(200);
}

/** Uploads a practice match. In `results`, 0 is a wrong answer; the default is all correct. */
export function uploadResults(
  user: TestUser,
  questionIds: string[],
  results: number[] = [],
): Promise<Match> {
  const answers = questionIds.map((questionId, index) => ({
    questionId,
    optionKey: results[index] === 0 ? null : CORRECT_OPTION_KEY,
  }));
  return uploadOfflineMatch(user, {answers});
}
