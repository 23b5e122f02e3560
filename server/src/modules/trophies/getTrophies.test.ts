import {uniq} from 'es-toolkit';
import {expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {
  getTrophyRoom,
  listTrophies,
  markTitle,
} from '../../../test/trophyFactories.js';
import {TROPHIES} from './definitions/trophyDefinitions.js';
import {TROPHY_CATEGORIES, TROPHY_TIERS} from './schemas.js';

const server = await setUpTestServer();

async function signInWithWatchedTitles(titleIds: string[]) {
  const user = await server.signIn();
  for (const id of titleIds) {
    await insertTitle(server.database, {id, year: null});
    await markTitle(server, user, id, {watched: true});
  }
  return user;
}

it('lists every trophy once across its pages', async () => {
  const trophies = await listTrophies(await server.signIn());

  expect(trophies.map(({id}) => id).sort()).toEqual(
    TROPHIES.map(({id}) => id).sort(),
  );
});

it('orders trophies by category, then tier', async () => {
  const trophies = await listTrophies(await server.signIn());

  expect(
    uniq(trophies.map(({category, tier}) => `${category} ${tier}`)),
  ).toEqual(
    TROPHY_CATEGORIES.flatMap(category =>
      TROPHY_TIERS.map(tier => `${category} ${tier}`),
    ),
  );
});

it('filters by category and tier', async () => {
  const trophies = await listTrophies(await server.signIn(), {
    category: 'exploration',
    tier: 'gold',
  });

  expect(
    uniq(trophies.map(({category, tier}) => `${category} ${tier}`)),
  ).toEqual(['exploration gold']);
});

it('counts unlocked trophies by tier and category regardless of the filters', async () => {
  const user = await signInWithWatchedTitles(['movie:603']);

  const room = await getTrophyRoom(user, {category: 'season'});

  expect(room).toMatchObject({unlockedCount: 1, totalCount: TROPHIES.length});
  expect(room.tiers.map(tier => tier.unlockedCount)).toEqual([1, 0, 0, 0]);
  expect(room.categories.map(category => category.unlockedCount)).toEqual([
    0, 0, 1, 0, 0,
  ]);
});

it('leads with the next tier of the closest trophies', async () => {
  const user = await signInWithWatchedTitles([
    'movie:1',
    'movie:2',
    'movie:3',
    'series:1',
  ]);

  const {nearlyEarned} = await getTrophyRoom(user);

  expect(nearlyEarned).toMatchObject([
    {name: 'Maratona de filmes', progress: {value: 3, threshold: 5}},
    {name: 'Já vi esse filme', progress: {value: 4, threshold: 10}},
    {name: 'Maratona de séries', progress: {value: 1, threshold: 5}},
  ]);
});

it('shows none of another user’s progress', async () => {
  await signInWithWatchedTitles(['movie:603']);

  const room = await getTrophyRoom(await server.signIn());

  expect(room).toMatchObject({unlockedCount: 0, nearlyEarned: []});
});

it('withholds everything but the category and tier of a locked secret', async () => {
  const trophies = await listTrophies(await server.signIn());

  const secrets = trophies.filter(trophy => trophy.isSecret);
  expect(secrets).toEqual(
    TROPHIES.filter(trophy => trophy.isSecret).map(() => ({
      id: expect.stringMatching(/^secret\d+:(bronze|silver|gold|diamond)$/),
      category: expect.any(String),
      tier: expect.any(String),
      isSecret: true,
      name: null,
      condition: null,
      icon: null,
      progress: null,
      unlockedAt: null,
    })),
  );
});

it('reveals an unlocked secret in the request’s language', async () => {
  const user = await signInWithWatchedTitles(['movie:603']);
  user.api.set('Accept-Language', 'en');

  const trophies = await listTrophies(user, {
    category: 'exploration',
    tier: 'bronze',
  });

  expect(trophies.find(trophy => trophy.isSecret)).toMatchObject({
    name: 'Red pill',
    condition: 'Mark The Matrix as watched',
    icon: 'eye',
    progress: {value: 1, threshold: 1},
    unlockedAt: server.clock.getCurrentTime().toISOString(),
  });
});

it.each(['category=secret', 'tier=platinum', 'cursor=-1', 'cursor=abc'])(
  'refuses the query %s',
  async query => {
    const user = await server.signIn();

    const response = await user.api.get(`/trophies?${query}`);

    expect(response.status).toBe(400);
  },
);
