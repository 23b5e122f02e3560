import {expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {
  insertNumberedTitles,
  MINUTE_MS,
  signInDevice,
} from '../../../test/libraryFactories.js';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer.js';
import {storeInteractionEdits} from './storeInteractionEdits.js';

const server = await setUpTestServer();
const {database, clock} = server;

async function setUpTitle() {
  const phone = await signInDevice(server);
  const titleId = await insertTitle(database);
  const sendChange = async change => {
    clock.advanceTime(MINUTE_MS);
    const time = phone.getDeviceTime();
    const response = await phone.api
      .put(`/interactions/${titleId}`)
      .send({clientTimestamp: time, updatedAt: time, ...change})
      .expect(200);
    return response.body;
  };
  return {phone, titleId, sendChange};
}

async function getPage({api}, list, cursor = undefined) {
  const {body} = await api.get(`/library/${list}`).query({cursor}).expect(200);
  return {
    titleIds: body.items.map(item => item.title.id),
    nextCursor: body.nextCursor,
  };
}

it.each([
  ['favorite', 3],
  ['watched', 5],
])('gives XP for %s once per title', async (field, expectedXp) => {
  const {sendChange} = await setUpTitle();

  const rewards = [
    await sendChange({[field]: true}),
    await sendChange({[field]: false}),
    await sendChange({[field]: true}),
  ];

  expect(rewards.map(reward => reward.xpGained)).toEqual([expectedXp, 0, 0]);
});

it('lets the latest edit win for each field separately', async () => {
  const {phone, titleId, sendChange} = await setUpTitle();
  await sendChange({favorite: false});

  await sendChange({favorite: true, watched: true, updatedAt: TEST_START_TIME});

  expect((await getPage(phone, 'favorites')).titleIds).toEqual([]);
  expect((await getPage(phone, 'watched')).titleIds).toEqual([titleId]);
});

it('lets unmarking win a tie', async () => {
  const {phone, sendChange} = await setUpTitle();
  await sendChange({favorite: true, updatedAt: TEST_START_TIME});

  await sendChange({favorite: false, updatedAt: TEST_START_TIME});

  expect((await getPage(phone, 'favorites')).titleIds).toEqual([]);
});

it('lists the newest favorite first', async () => {
  const older = await setUpTitle();
  const newer = await setUpTitle();
  await older.sendChange({favorite: true});
  await newer.sendChange({favorite: true});

  const page = await getPage(older.phone, 'favorites');

  expect(page.titleIds).toEqual([newer.titleId, older.titleId]);
});

it('pages through titles marked at one instant with no gap or repeat', async () => {
  const phone = await signInDevice(server);
  const titleIds = await insertNumberedTitles(server, 35);
  const updatedAt = clock.getCurrentTime();
  await storeInteractionEdits(
    database,
    phone.userId,
    titleIds.map(titleId => ({titleId, watched: true, updatedAt})),
  );

  const firstPage = await getPage(phone, 'watched');
  const lastPage = await getPage(phone, 'watched', firstPage.nextCursor);

  expect([...firstPage.titleIds, ...lastPage.titleIds].sort()).toEqual(
    titleIds.sort(),
  );
  expect(lastPage.nextCursor).toBeNull();
});
