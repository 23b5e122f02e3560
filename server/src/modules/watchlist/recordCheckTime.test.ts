import {expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {
  DAY_MS,
  insertNumberedTitles,
  signInDevice,
} from '../../../test/libraryFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import {BATCH_SIZE, recordCheckTime} from './recordCheckTime.js';
import {storeWatchlistEdits} from './storeWatchlistEdits.js';

const server = await setUpTestServer();
const {database, clock} = server;

async function setUpListedTitle() {
  const phone = await signInDevice(server);
  const titleId = await insertTitle(database);
  await phone.addTitle(titleId).expect(200);
  return {phone, titleId, addedAt: clock.getCurrentTime()};
}

async function runNextDay() {
  clock.advanceTime(DAY_MS);
  await server.runJob('check-availability');
}

async function listDistinctCheckTimes() {
  const rows = await database
    .selectDistinct({time: watchlistItems.lastCheckedAt})
    .from(watchlistItems);
  return rows.map(row => row.time);
}

it("records the run's time on changed and unchanged items", async () => {
  await setUpListedTitle();
  await setOffers(database, (await setUpListedTitle()).titleId, ['netflix']);

  await runNextDay();

  expect(await listDistinctCheckTimes()).toEqual([clock.getCurrentTime()]);
});

it("records the run's time for a user in a later batch", async () => {
  const now = clock.getCurrentTime();
  const titleIds = await insertNumberedTitles(server, BATCH_SIZE);
  for (const {userId} of [await server.signIn(), await server.signIn()]) {
    await storeWatchlistEdits(
      database,
      {userId, now},
      titleIds.map(titleId => ({titleId, deleted: false, updatedAt: now})),
    );
  }

  await runNextDay();

  expect(await listDistinctCheckTimes()).toEqual([clock.getCurrentTime()]);
});

it('keeps the time of a removed item', async () => {
  const {phone, titleId, addedAt} = await setUpListedTitle();
  await phone.removeTitle(titleId).expect(200);

  await runNextDay();

  expect(await listDistinctCheckTimes()).toEqual([addedAt]);
});

it('keeps the time of an item that was added after the run started', async () => {
  const {addedAt} = await setUpListedTitle();

  await recordCheckTime(database, new Date(addedAt.getTime() - 1));

  expect(await listDistinctCheckTimes()).toEqual([addedAt]);
});
