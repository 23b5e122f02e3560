import {beforeEach, expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {MINUTE_MS} from '../../../test/libraryFactories.js';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer.js';
import {titleRatingAggregates} from '../../db/schema/library.js';
import {progress} from '../../db/schema/progress.js';

const {database, clock, signIn} = await setUpTestServer();
const titleId = 'movie:605';

beforeEach(async () => {
  await insertTitle(database, {id: titleId});
});

function rateTitle({api}, change) {
  return api.post('/ratings').send({titleId, stars: 4, ...change});
}

async function listRatings({api}) {
  const response = await api.get('/library/ratings').expect(200);
  return response.body.items.map(item => item.rating);
}

async function getAggregate() {
  const {count, sum} = titleRatingAggregates;
  return (await database.select({count, sum}).from(titleRatingAggregates))[0];
}

async function rateAsNewUsers(...starCounts) {
  return Promise.all(
    starCounts.map(async stars => {
      const user = await signIn();
      await rateTitle(user, {stars}).expect(200);
      return user;
    }),
  );
}

it('adds concurrent ratings to the aggregate', async () => {
  await rateAsNewUsers(5, 4, 4);

  expect(await getAggregate()).toEqual({count: 3, sum: 13});
});

it('subtracts a deleted rating once, however often it is deleted', async () => {
  const [{api}] = await rateAsNewUsers(5, 4, 4);

  await Promise.all(
    [1, 2, 3].map(() => api.delete(`/ratings/${titleId}`).expect(204)),
  );

  expect(await getAggregate()).toEqual({count: 2, sum: 8});
});

it('changes only the sum when a rating is edited', async () => {
  const [user] = await rateAsNewUsers(5, 4);
  await rateTitle(user, {stars: 2});

  await rateTitle(user, {stars: 1});

  expect(await getAggregate()).toEqual({count: 2, sum: 5});
});

it('counts concurrent copies of one rating once', async () => {
  const user = await signIn();

  await Promise.all(
    [1, 2, 3].map(() => rateTitle(user, {updatedAt: TEST_START_TIME})),
  );

  expect(await getAggregate()).toEqual({count: 1, sum: 4});
});

it('rewards concurrent copies of one rating once', async () => {
  const user = await signIn();

  const responses = await Promise.all(
    [1, 2, 3].map(() => rateTitle(user, {updatedAt: TEST_START_TIME})),
  );

  expect(responses.map(({body}) => body.xpGained).sort()).toEqual([0, 0, 20]);
});

it('does not restore a deleted rating when an older edit arrives', async () => {
  const user = await signIn();
  clock.advanceTime(MINUTE_MS);
  await user.api.delete(`/ratings/${titleId}`);

  await rateTitle(user, {updatedAt: TEST_START_TIME}).expect(200);

  expect(await listRatings(user)).toEqual([]);
});

it('marks a rated title watched', async () => {
  const [{api}] = await rateAsNewUsers(5);

  const response = await api.get('/library/watched');

  expect(response.body.items).toMatchObject([
    {title: {id: titleId}, rating: {stars: 5}},
  ]);
});

it('gives no XP for rating a title again after a deletion', async () => {
  const [user] = await rateAsNewUsers(5);
  await user.api.delete(`/ratings/${titleId}`);

  const response = await rateTitle(user, {stars: 3});

  expect(response.body).toMatchObject({xpGained: 0, level: null});
});

it('rewards a movie and a series with the same number separately', async () => {
  const [user] = await rateAsNewUsers(5);
  await insertTitle(database, {id: 'series:605'});

  const response = await rateTitle(user, {titleId: 'series:605'});

  expect(response.body.xpGained).toBe(20);
});

it('reports the level that a rating reaches', async () => {
  const user = await signIn();
  await database.insert(progress).values({userId: user.userId, xp: 30});

  const response = await rateTitle(user, {});

  expect(response.body.level).toBe(2);
});

it('reports the trophies that a first rating unlocks', async () => {
  const response = await rateTitle(await signIn(), {});

  expect(response.body.unlockedTrophies).toContainEqual(
    expect.objectContaining({tier: 'bronze'}),
  );
});

it.each([0, 6, 3.5])(
  'refuses %d stars with a readable message',
  async stars => {
    const response = await rateTitle(await signIn(), {stars}).expect(400);

    expect(response.body.message).toBe('Escolha uma nota de 1 a 5 estrelas.');
  },
);

it.each([
  ['2,000 emoji', '🎬'.repeat(2000), '🎬'.repeat(2000)],
  ['quotes and backslashes', `"d'água" \\u0000 $1`, `"d'água" \\u0000 $1`],
  ['only white space', ' \n ', null],
])('stores a review of %s', async (_description, review, expectedReview) => {
  const user = await signIn();

  await rateTitle(user, {review});

  expect(await listRatings(user)).toMatchObject([{review: expectedReview}]);
});

it('refuses a review of 2,001 characters and keeps the stored rating', async () => {
  const [user] = await rateAsNewUsers(5);

  const response = await rateTitle(user, {review: 'a'.repeat(2001)});

  expect(response.body.code).toBe('review_too_long');
  expect(await listRatings(user)).toMatchObject([{stars: 5}]);
});

it('refuses a rating of an unknown title', async () => {
  const response = await rateTitle(await signIn(), {titleId: 'movie:404'});

  expect(response.status).toBe(404);
});
