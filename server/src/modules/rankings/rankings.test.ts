import {eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {setUpTestServer} from '../../../test/testServer.js';
import {rankingEntries} from '../../db/schema/rankings.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import {addRankingPoints} from './addRankingPoints.js';
import {getRankingStrip} from './getRankingStrip.js';

const {database, clock, signIn} = await setUpTestServer();

async function createPlayer(...awards) {
  const user = await signIn();
  const context = {database, userId: user.userId, now: clock.getCurrentTime()};
  for (const points of awards) {
    await runUserTransaction(context, transaction =>
      addRankingPoints(transaction, context, points),
    );
  }
  return user;
}

function createPlayers(scores) {
  return Promise.all(scores.map(points => createPlayer(points)));
}

async function fetchRanking({api}, period = 'weekly', cursor = undefined) {
  return (await api.get(`/rankings/${period}`).query({cursor}).expect(200))
    .body;
}

function recountPositions(entries) {
  return entries.map(
    entry => 1 + entries.filter(other => other.points > entry.points).length,
  );
}

it('gives equal points the same position', async () => {
  const [user] = await createPlayers([30, 20, 20, 10]);

  const {items} = await fetchRanking(user);

  expect(items.map(entry => entry.position)).toEqual([1, 2, 2, 4]);
});

it('leaves a user with 0 points unranked', async () => {
  expect(await fetchRanking(await createPlayer(0))).toMatchObject({
    items: [],
    currentUser: null,
  });
});

it('pins the position with the points needed for the next one', async () => {
  const [user] = await createPlayers([250, 255, 255, 256, 900, 10]);

  const {currentUser} = await fetchRanking(user);

  expect(currentUser).toMatchObject({
    position: 5,
    nextPosition: 3,
    pointsToNextPosition: 5,
  });
});

it('returns the nearest entries above and below in the strip', async () => {
  const [{userId}] = await createPlayers([30, 50, 40, 20, 10]);

  const strip = await getRankingStrip({database, userId}, 'global');

  expect(strip).toMatchObject({
    above: {position: 2, points: 40},
    currentUser: {position: 3},
    below: {position: 4, points: 20},
  });
});

it('continues a tie across pages', async () => {
  const [user] = await createPlayers(
    range(60).map(index => 900 - 100 * Math.floor(index / 7)),
  );

  const firstPage = await fetchRanking(user);
  const lastPage = await fetchRanking(user, 'weekly', firstPage.nextCursor);

  const entries = [...firstPage.items, ...lastPage.items];
  expect(new Set(entries.map(entry => entry.id)).size).toBe(60);
  expect(entries.map(entry => entry.position)).toEqual(
    recountPositions(entries),
  );
  expect(lastPage.nextCursor).toBeNull();
});

it('keeps positions equal to a recount under concurrent updates', async () => {
  const players = await Promise.all(
    range(10).map(playerIndex =>
      createPlayer(
        ...range(8).map(round => 32 * (1 + ((playerIndex * round) % 5))),
      ),
    ),
  );

  const rankings = await Promise.all(
    players.map(player => fetchRanking(player)),
  );

  const entries = rankings.map(ranking => ranking.currentUser);
  expect(entries.map(entry => entry.position)).toEqual(
    recountPositions(entries),
  );
});

it('keeps an entry without a user in its position', async () => {
  const [user, deletedUser] = await createPlayers([10, 20]);

  await database
    .update(rankingEntries)
    .set({userId: null})
    .where(eq(rankingEntries.userId, deletedUser.userId));

  expect((await fetchRanking(user)).items).toMatchObject([
    {position: 1, displayName: null, isCurrentUser: false},
    {position: 2, isCurrentUser: true},
  ]);
});

it.each([
  ['global', 'global', null],
  ['weekly', '2026-W53', '2027-01-04T03:00:00.000Z'],
  ['monthly', '2027-01', '2027-02-01T03:00:00.000Z'],
])('resolves %s to %s on 2027-01-01', async (periodType, period, endsAt) => {
  clock.setTime('2027-01-01T00:00:00-03:00');

  expect(await fetchRanking(await signIn(), periodType)).toMatchObject({
    period,
    endsAt,
  });
});

it('starts a new week on Monday in São Paulo', async () => {
  clock.setTime('2027-01-17T23:59:59-03:00');
  const user = await createPlayer(10);

  clock.advanceTime(1000);

  expect((await fetchRanking(user)).items).toEqual([]);
});

it('keeps the ranking of a week that has ended', async () => {
  clock.setTime('2027-01-17T23:59:59-03:00');
  const user = await createPlayer(10);

  clock.advanceTime(1000);

  expect((await fetchRanking(user, '2027-W02')).items).toMatchObject([
    {points: 10},
  ]);
});

it.each([
  'yearly',
  '2027-W53',
  '2027-W00',
  '2027-13',
  'global?cursor=9999999999_1',
])('refuses /rankings/%s', async path => {
  const {api} = await signIn();

  expect((await api.get(`/rankings/${path}`)).status).toBe(400);
});
