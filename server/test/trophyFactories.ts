import type supertest from 'supertest';
import type {
  Trophy,
  TrophyQuery,
  TrophyRoom,
} from '../src/modules/trophies/schemas.js';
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
