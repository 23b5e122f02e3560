import {eq, sql} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {
  DAY_MS,
  insertNumberedTitles,
  MINUTE_MS,
  signInDevice,
} from '../../../test/libraryFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {titles} from '../../db/schema/catalog.js';
import {notifications} from '../../db/schema/notifications.js';
import {BATCH_SIZE} from './checkAvailability.js';
import {storeWatchlistEdits} from './storeWatchlistEdits.js';

const server = await setUpTestServer();
const {database, clock} = server;

const runJob = () => server.runJob('check-availability');

async function setUpWaitingTitle(deviceOptions = {}) {
  const phone = await signInDevice(server, {
    enabledTypes: ['availability'],
    ...deviceOptions,
  });
  const titleId = await insertTitle(database, {name: 'Matrix'});
  await phone.addTitle(titleId).expect(200);
  clock.advanceTime(MINUTE_MS);
  return {phone, titleId};
}

/** Runs the job once a day, from Tuesday 12 January, with each day's services. */
async function runDailyJobs(titleId, ...dailyServiceIds) {
  for (const serviceIds of dailyServiceIds) {
    clock.advanceTime(DAY_MS);
    await setOffers(database, titleId, serviceIds);
    await runJob();
  }
}

async function getItem(phone) {
  return (await phone.pullWatchlist()).items[0];
}

async function listAlertBodies(phone) {
  return (await phone.listNotifications()).map(alert => alert.body);
}

it('makes a title available and sends the change to a device that already pulled', async () => {
  const {phone, titleId} = await setUpWaitingTitle();
  const {revision} = await phone.pullWatchlist();

  await runDailyJobs(titleId, ['netflix'], ['netflix']);

  expect((await phone.pullWatchlist(revision)).items).toMatchObject([
    {
      state: 'available',
      availableSince: '2027-01-12',
      streamingServices: [{id: 'netflix'}],
    },
  ]);
});

it('sends one notification that names the service, however often it runs', async () => {
  const {phone, titleId} = await setUpWaitingTitle();

  await runDailyJobs(titleId, ['netflix'], ['netflix']);

  expect(await phone.listNotifications()).toMatchObject([
    {type: 'availability', titleId, body: 'Matrix chegou à Netflix.'},
  ]);
});

it.each([
  ['pt', 'Matrix chegou ao Globoplay e à Netflix.'],
  ['en', 'Matrix is now on Globoplay and Netflix.'],
  ['es', 'Matrix llegó a Globoplay y Netflix.'],
])(
  'names every new service in one notification in %s',
  async (locale, expectedBody) => {
    const {phone, titleId} = await setUpWaitingTitle({locale});

    await runDailyJobs(titleId, ['netflix', 'globoplay']);

    expect(await listAlertBodies(phone)).toEqual([expectedBody]);
  },
);

it('changes the state and sends nothing while the toggle is off', async () => {
  const {phone, titleId} = await setUpWaitingTitle({enabledTypes: []});

  await runDailyJobs(titleId, ['netflix']);

  expect((await getItem(phone)).state).toBe('available');
  expect(await listAlertBodies(phone)).toEqual([]);
});

it('sends no backlog when the toggle is turned on', async () => {
  const {phone, titleId} = await setUpWaitingTitle({enabledTypes: []});
  await runDailyJobs(titleId, ['netflix']);
  await phone.api
    .patch('/account')
    .send({notificationPrefs: {availability: true}});

  await runDailyJobs(titleId, ['netflix', 'globoplay']);

  expect(await listAlertBodies(phone)).toEqual(['Matrix chegou ao Globoplay.']);
});

it('sends nothing for a title that already streamed when it was added', async () => {
  const phone = await signInDevice(server, {enabledTypes: ['availability']});
  const titleId = await insertTitle(database);
  await setOffers(database, titleId, ['netflix']);
  await phone.addTitle(titleId).expect(200);

  await runJob();

  expect(await listAlertBodies(phone)).toEqual([]);
});

it('still alerts when a listed title is added again just before the run', async () => {
  const {phone, titleId} = await setUpWaitingTitle();
  await setOffers(database, titleId, ['netflix']);
  await phone.addTitle(titleId);

  await runJob();

  expect(await listAlertBodies(phone)).toHaveLength(1);
});

it('returns a title to waiting when its last service drops it', async () => {
  const {phone, titleId} = await setUpWaitingTitle();

  await runDailyJobs(titleId, ['netflix'], []);

  expect(await getItem(phone)).toMatchObject({
    state: 'waiting',
    streamingServices: [],
    availableSince: null,
  });
});

it('makes a title that leaves and returns available with no second notification', async () => {
  const {phone, titleId} = await setUpWaitingTitle();

  await runDailyJobs(titleId, ['netflix'], [], ['netflix']);

  expect((await getItem(phone)).state).toBe('available');
  expect(await listAlertBodies(phone)).toHaveLength(1);
});

it.each([
  [true, ['netflix'], ['Matrix chegou à Netflix.']],
  [true, ['mubi'], []],
  [true, [], ['Matrix chegou ao Globoplay e à Netflix.']],
  [false, ['mubi'], ['Matrix chegou ao Globoplay e à Netflix.']],
])(
  'with limitAlertsToOwnServices %s and services %j, sends %j',
  async (limitAlertsToOwnServices, streamingServiceIds, expectedBodies) => {
    const {phone, titleId} = await setUpWaitingTitle({
      limitAlertsToOwnServices,
      streamingServiceIds,
    });

    await runDailyJobs(titleId, ['netflix', 'globoplay']);

    expect(await listAlertBodies(phone)).toEqual(expectedBodies);
  },
);

it('makes a title available on a service that the user does not have', async () => {
  const {phone, titleId} = await setUpWaitingTitle({
    limitAlertsToOwnServices: true,
    streamingServiceIds: ['mubi'],
  });

  await runDailyJobs(titleId, ['netflix']);

  expect((await getItem(phone)).state).toBe('available');
});

it('lets an offline removal win over a later run', async () => {
  const {phone, titleId} = await setUpWaitingTitle();
  const removedAt = phone.getDeviceTime();
  await runDailyJobs(titleId, ['netflix']);

  await phone.removeTitle(titleId, removedAt);

  expect(await phone.listTitleIds()).toEqual([]);
});

it('sends nothing for a removed title', async () => {
  const {phone, titleId} = await setUpWaitingTitle();
  await phone.removeTitle(titleId);

  await runDailyJobs(titleId, ['netflix']);

  expect(await listAlertBodies(phone)).toEqual([]);
});

it('keeps the revision when nothing changed', async () => {
  const {phone, titleId} = await setUpWaitingTitle();
  const {revision} = await phone.pullWatchlist();

  await runDailyJobs(titleId, []);

  expect(await phone.pullWatchlist(revision)).toEqual({revision, items: []});
});

it('alerts for the other titles when one was deleted upstream', async () => {
  const {phone, titleId} = await setUpWaitingTitle();
  const deletedId = await insertTitle(database, {id: 'movie:1'});
  await phone.addTitle(deletedId);
  await setOffers(database, deletedId, ['netflix']);
  await database
    .update(titles)
    .set({deletedAt: clock.getCurrentTime()})
    .where(eq(titles.id, deletedId));

  await runDailyJobs(titleId, ['netflix']);

  expect(await phone.listNotifications()).toMatchObject([{titleId}]);
});

it('sends one notification when several runs overlap', async () => {
  const {phone, titleId} = await setUpWaitingTitle();
  await setOffers(database, titleId, ['netflix']);

  await Promise.all([runJob(), runJob(), runJob(), runJob()]);

  expect(await listAlertBodies(phone)).toHaveLength(1);
});

it('sends each alert once when a run fails in its second batch and is retried', async () => {
  const {userId} = await signInDevice(server, {enabledTypes: ['release']});
  const now = clock.getCurrentTime();
  const titleIds = [
    ...(await insertNumberedTitles(server, BATCH_SIZE)),
    await insertTitle(database, {id: 'series:1'}),
  ];
  await database.update(titles).set({releaseDateBR: '2027-01-11'});
  await storeWatchlistEdits(
    database,
    {userId, now},
    titleIds.map(titleId => ({titleId, deleted: false, updatedAt: now})),
  );
  await database.execute(
    sql`alter table notifications add constraint failure check (title_id <> 'series:1')`,
  );
  await expect(runJob()).rejects.toThrow('insert into notifications');
  await database.execute(
    sql`alter table notifications drop constraint failure`,
  );

  await runJob();

  const alerts = await database.select().from(notifications);
  expect(alerts.map(alert => alert.titleId).sort()).toEqual(titleIds.sort());
});
