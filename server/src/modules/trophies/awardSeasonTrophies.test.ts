import {eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {signInDevice} from '../../../test/libraryFactories.js';
import {setUpTestServer, type TestUser} from '../../../test/testServer.js';
import {rankingEntries} from '../../db/schema/rankings.js';
import {trophyCounters} from '../../db/schema/trophies.js';
import {addRankingPoints} from '../rankings/addRankingPoints.js';

const NEXT_MONDAY = '2027-01-18T09:00:00-03:00';
const ONE_WEEKLY_WIN = {weeklyTop: 1, weeklyPodium: 1, weeklyWins: 1};

const server = await setUpTestServer();
const {database, clock} = server;

function addPoints({userId}: TestUser, points: number) {
  return addRankingPoints(
    database,
    {userId, now: clock.getCurrentTime()},
    points,
  );
}

async function signInWithPoints(points: number) {
  const user = await server.signIn();
  await addPoints(user, points);
  return user;
}

function insertAnonymousEntries(entryCount: number, points: number) {
  return database
    .insert(rankingEntries)
    .values(range(entryCount).map(() => ({period: '2027-W02', points})));
}

function runJobAt(time: string) {
  clock.setTime(time);
  return server.runJob('award-season-trophies');
}

async function getCounters({userId}: TestUser) {
  const rows = await database
    .select()
    .from(trophyCounters)
    .where(eq(trophyCounters.userId, userId));
  return Object.fromEntries(rows.map(row => [row.counterId, row.value]));
}

it('awards nothing until the week ends in Brazil', async () => {
  const user = await signInWithPoints(10);

  await runJobAt('2027-01-17T23:59:59-03:00');

  expect(await getCounters(user)).toEqual({});
});

it.each([
  [3, {weeklyTop: 1, weeklyPodium: 1}],
  [4, {weeklyTop: 1}],
  [100, {weeklyTop: 1}],
  [101, {}],
])(
  'credits two users tied at position %i with %o',
  async (position, expectedCounters) => {
    const users = [await signInWithPoints(10), await signInWithPoints(10)];
    await insertAnonymousEntries(position - 1, 20);

    await runJobAt(NEXT_MONDAY);

    expect(await Promise.all(users.map(getCounters))).toEqual([
      expectedCounters,
      expectedCounters,
    ]);
  },
);

it('awards a period once when the job runs again', async () => {
  const user = await signInWithPoints(10);
  await runJobAt(NEXT_MONDAY);

  await runJobAt('2027-01-19T09:00:00-03:00');

  expect(await getCounters(user)).toEqual(ONE_WEEKLY_WIN);
});

it('awards a period once when two jobs run concurrently', async () => {
  const user = await signInWithPoints(10);

  await Promise.all([runJobAt(NEXT_MONDAY), runJobAt(NEXT_MONDAY)]);

  expect(await getCounters(user)).toEqual(ONE_WEEKLY_WIN);
});

it('awards the weeks and months of missed runs', async () => {
  const user = await signInWithPoints(10);
  clock.setTime(NEXT_MONDAY);
  await addPoints(user, 10);

  await runJobAt('2027-03-10T09:00:00-03:00');

  expect(await getCounters(user)).toMatchObject({
    weeklyWins: 2,
    monthlyWins: 1,
  });
});

it('sends one notification that names the period’s trophies', async () => {
  const user = await signInDevice(server, {enabledTypes: ['trophy']});
  await addPoints(user, 10);

  await runJobAt(NEXT_MONDAY);

  expect(await user.listNotifications()).toMatchObject([
    {
      type: 'trophy',
      body: 'O ranking fechou e você conquistou “Papel principal”, “Nome no cartaz” e “Elenco da semana”.',
    },
  ]);
});
