import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {localizeText} from '../../../test/catalogFactories.js';
import {DAY_MS, signInDevice} from '../../../test/libraryFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import type {Queryable} from '../../db/database.js';
import {pushDevices} from '../../db/schema/notifications.js';
import {countUnreadNotifications} from './countUnreadNotifications.js';
import {enqueueNotifications} from './enqueueNotifications.js';

const server = await setUpTestServer();
const {database, clock} = server;

async function registerDevice(pushToken, options = {}) {
  const device = await signInDevice(server, options);
  await device.api.put('/push-token').send({pushToken}).expect(204);
  return {...device, pushToken};
}

function registerPhone() {
  return registerDevice('phone', {enabledTypes: ['trophy']});
}

function sendMessages({userId}, bodies, queryable: Queryable = database) {
  return enqueueNotifications(
    queryable,
    clock.getCurrentTime(),
    bodies.map(body => ({
      userId,
      type: 'trophy',
      titleId: null,
      heading: localizeText('Novo troféu'),
      body: localizeText(body),
    })),
  );
}

/** Fetches and acknowledges, as the app does, and returns the bodies. */
async function receiveMessages({api, pushToken}) {
  const {body} = await api
    .get('/notifications/pending')
    .query({pushToken})
    .expect(200);
  await api
    .post('/notifications/acknowledge')
    .send({pushToken, notificationIds: body.items.map(item => item.id)})
    .expect(204);
  return body.items.map(item => item.body);
}

it('delivers a message once to each device', async () => {
  const phone = await registerPhone();
  const tablet = await registerDevice('tablet');

  await sendMessages(phone, ['first']);

  expect(await receiveMessages(phone)).toEqual(['first']);
  expect(await receiveMessages(phone)).toEqual([]);
  expect(await receiveMessages(tablet)).toEqual(['first']);
});

it('keeps a message pending until it is acknowledged', async () => {
  const phone = await registerPhone();
  await sendMessages(phone, ['first']);

  await phone.api.get('/notifications/pending?pushToken=phone');

  expect(await receiveMessages(phone)).toEqual(['first']);
});

it('delivers a message that commits after a later one was acknowledged', async () => {
  const phone = await registerPhone();

  await database.transaction(async transaction => {
    await sendMessages(phone, ['first'], transaction);
    await sendMessages(phone, ['second']);
    await receiveMessages(phone);
  });

  expect(await receiveMessages(phone)).toEqual(['first']);
});

it('gives a new device no backlog', async () => {
  await sendMessages(await registerPhone(), ['first']);

  const tablet = await registerDevice('tablet');

  expect(await receiveMessages(tablet)).toEqual([]);
});

it('keeps pending messages when a device registers again', async () => {
  await sendMessages(await registerPhone(), ['first']);

  const phone = await registerDevice('phone');

  expect(await receiveMessages(phone)).toEqual(['first']);
});

it("replaces a session's previous token", async () => {
  const phone = await registerPhone();

  await phone.api.put('/push-token').send({pushToken: 'renewed'});

  expect(await database.select().from(pushDevices)).toMatchObject([
    {pushToken: 'renewed'},
  ]);
});

it('removes the device at sign-out', async () => {
  const phone = await registerPhone();
  await sendMessages(phone, ['first']);

  await phone.api.delete('/auth/session');

  expect(await database.$count(pushDevices)).toBe(0);
});

it('hides messages from another account with the same token', async () => {
  await sendMessages(await registerPhone(), ['first']);

  const otherAccount = await registerDevice('phone', {
    email: 'bia@example.com',
  });

  expect(await receiveMessages(otherAccount)).toEqual([]);
  expect(await otherAccount.listNotifications()).toEqual([]);
});

it('drops a message whose type is disabled', async () => {
  const phone = await registerDevice('phone', {enabledTypes: ['release']});

  await sendMessages(phone, ['first']);

  expect(await phone.listNotifications()).toEqual([]);
});

it('withholds a pending message once its type is disabled', async () => {
  const phone = await registerPhone();
  await sendMessages(phone, ['first']);

  await phone.api.patch('/account').send({notificationPrefs: {trophy: false}});

  expect(await receiveMessages(phone)).toEqual([]);
});

it('pages the history, newest first', async () => {
  const phone = await registerPhone();
  await sendMessages(phone, ['oldest']);
  await sendMessages(phone, range(30).map(String));

  const {nextCursor} = (await phone.api.get('/notifications')).body;
  const response = await phone.api
    .get('/notifications')
    .query({cursor: nextCursor});

  expect(response.body).toMatchObject({
    items: [{body: 'oldest'}],
    nextCursor: null,
  });
});

it('counts only the messages sent after the history was read', async () => {
  const phone = await registerPhone();
  await sendMessages(phone, ['first', 'second']);
  await phone.api.post('/notifications/read').expect(204);

  await sendMessages(phone, ['third']);

  expect(await countUnreadNotifications({database, userId: phone.userId})).toBe(
    1,
  );
});

it('deletes messages older than 90 days', async () => {
  const phone = await registerPhone();
  await sendMessages(phone, ['old']);
  clock.advanceTime(91 * DAY_MS);
  await sendMessages(phone, ['recent']);

  await server.runJob('delete-old-notifications');

  expect(await phone.listNotifications()).toMatchObject([{body: 'recent'}]);
});
