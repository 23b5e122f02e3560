import {expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {
  DAY_MS,
  HOUR_MS,
  insertNumberedTitles,
  MINUTE_MS,
  signInDevice,
} from '../../../test/libraryFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {titles} from '../../db/schema/catalog.js';
import {receivedEdits} from '../../db/schema/library.js';

const server = await setUpTestServer();
const {database, clock} = server;

async function setUpListedTitle(tabletOptions = {}) {
  const phone = await signInDevice(server);
  const tablet = await signInDevice(server, tabletOptions);
  const titleId = await insertTitle(database);
  const addedAt = phone.getDeviceTime();
  await phone.addTitle(titleId).expect(200);
  clock.advanceTime(MINUTE_MS);
  return {phone, tablet, titleId, addedAt};
}

it('starts with an empty watchlist', async () => {
  const phone = await signInDevice(server);

  expect(await phone.pullWatchlist()).toEqual({revision: 0, items: []});
});

it('lists a title that already streams as available, with its services', async () => {
  const phone = await signInDevice(server);
  const titleId = await insertTitle(database, {name: 'Matrix'});
  await setOffers(database, titleId, ['netflix']);

  await phone.addTitle(titleId);

  expect((await phone.pullWatchlist()).items).toMatchObject([
    {
      state: 'available',
      title: {name: 'Matrix'},
      streamingServices: [{id: 'netflix', name: 'Netflix'}],
      availableSince: null,
    },
  ]);
});

it('keeps a title that can only be rented waiting', async () => {
  const phone = await signInDevice(server);
  const titleId = await insertTitle(database);
  await setOffers(database, titleId, ['apple-tv'], 'rent');

  await phone.addTitle(titleId);

  expect((await phone.pullWatchlist()).items).toMatchObject([
    {state: 'waiting', streamingServices: [], hasRentOrBuy: true},
  ]);
});

it('hides a watchlist from another account', async () => {
  const {tablet} = await setUpListedTitle({email: 'bia@example.com'});

  expect(await tablet.listTitleIds()).toEqual([]);
});

it('keeps a title removed when another device uploads its old list', async () => {
  const {phone, tablet, titleId, addedAt} = await setUpListedTitle();
  await phone.removeTitle(titleId);

  await tablet.addTitle(titleId, addedAt);

  expect(await tablet.listTitleIds()).toEqual([]);
});

it('applies a later removal from a device whose clock is an hour slow', async () => {
  const {phone, tablet, titleId} = await setUpListedTitle({
    clockSkewMs: -HOUR_MS,
  });

  await tablet.removeTitle(titleId);

  expect(await phone.listTitleIds()).toEqual([]);
});

it('sends the tombstone of an offline removal to a device that pulled in between', async () => {
  const {phone, tablet, titleId} = await setUpListedTitle();
  const removedAt = phone.getDeviceTime();
  clock.advanceTime(5 * MINUTE_MS);
  const {revision} = await tablet.pullWatchlist();
  clock.advanceTime(5 * MINUTE_MS);

  await phone.removeTitle(titleId, removedAt);

  expect((await tablet.pullWatchlist(revision)).items).toMatchObject([
    {titleId, deleted: true},
  ]);
});

it('keeps the time of addition when a removal is undone', async () => {
  const {phone, titleId, addedAt} = await setUpListedTitle();
  await phone.removeTitle(titleId);
  clock.advanceTime(3000);

  await phone.addTitle(titleId);

  expect((await phone.pullWatchlist()).items).toMatchObject([{addedAt}]);
});

it('lets a removal win a tie', async () => {
  const {phone, tablet, titleId, addedAt} = await setUpListedTitle();

  await tablet.removeTitle(titleId, addedAt);

  expect(await phone.listTitleIds()).toEqual([]);
});

it('does not let an edit dated in the future block later edits', async () => {
  const {phone, tablet, titleId} = await setUpListedTitle();
  await phone.addTitle(titleId, '2099-01-01T00:00:00Z');
  clock.advanceTime(MINUTE_MS);

  await tablet.removeTitle(titleId);

  expect(await phone.listTitleIds()).toEqual([]);
});

it('removes a title that was deleted upstream', async () => {
  const {phone, titleId} = await setUpListedTitle();
  await database.update(titles).set({deletedAt: clock.getCurrentTime()});

  await phone.removeTitle(titleId);

  expect(await phone.listTitleIds()).toEqual([]);
});

it('keeps the other changes of an upload that adds an unknown title', async () => {
  const phone = await signInDevice(server);
  const knownId = await insertTitle(database);
  const updatedAt = phone.getDeviceTime();
  const changes = ['movie:404', knownId].map(titleId => ({
    titleId,
    deleted: false,
    updatedAt,
  }));

  const response = await phone.api
    .post('/watchlist/sync')
    .send({clientTimestamp: updatedAt, changes});

  expect(response.body.code).toBe('unknown_title');
  expect(await phone.listTitleIds()).toEqual([knownId]);
});

it.each(['0000-01-01T00:00:00Z', '9999-01-01T00:00:00Z', 'ontem'])(
  'refuses the edit time %s',
  async updatedAt => {
    const phone = await signInDevice(server);

    const response = await phone.addTitle('movie:1', updatedAt);

    expect(response.status).toBe(400);
  },
);

it('gives a device every change while uploads and job runs overlap its pulls', async () => {
  const phone = await signInDevice(server);
  const titleIds = await insertNumberedTitles(server, 12);
  const availableTitleIds = new Set();
  let isWriting = true;
  const writes = Promise.all(
    titleIds.map(async titleId => {
      await phone.addTitle(titleId);
      await setOffers(database, titleId, ['netflix']);
      await server.runJob('check-availability');
    }),
  ).finally(() => (isWriting = false));

  for (let since = 0, isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const {revision, items} = await phone.pullWatchlist(since);
    items
      .filter(item => item.state === 'available')
      .forEach(item => availableTitleIds.add(item.titleId));
    since = revision;
  }
  await writes;

  expect(availableTitleIds).toEqual(new Set(titleIds));
});

it('deletes the record of an edit after 30 days', async () => {
  const {phone, titleId} = await setUpListedTitle();
  clock.advanceTime(30 * DAY_MS);
  await phone.removeTitle(titleId);

  await server.runJob('delete-old-received-edits');

  expect(await database.select().from(receivedEdits)).toMatchObject([
    {receivedAt: clock.getCurrentTime()},
  ]);
});
