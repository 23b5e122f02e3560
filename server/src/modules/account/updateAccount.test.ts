import {expect, it} from 'vitest';
import {setUpTestServer} from '../../../test/testServer.js';

const {signIn} = await setUpTestServer();

async function applyChanges(...changeSets) {
  const {api} = await signIn();
  for (const changes of changeSets) {
    await api.patch('/account').send(changes).expect(204);
  }
  return (await api.get('/account')).body.user;
}

it('starts with every notification type off', async () => {
  const user = await applyChanges();

  expect(Object.values(user.notificationPrefs)).toEqual([
    false,
    false,
    false,
    false,
    false,
  ]);
});

it('keeps the settings that a change does not name', async () => {
  const user = await applyChanges(
    {theme: 'light', notificationPrefs: {release: true}},
    {notificationPrefs: {streak: true}},
  );

  expect(user).toMatchObject({
    theme: 'light',
    notificationPrefs: {release: true, streak: true, daily: false},
  });
});

it('collapses white space in a display name', async () => {
  const user = await applyChanges({displayName: '  Ana \n Clara '});

  expect(user.displayName).toBe('Ana Clara');
});

it('removes control characters from a display name', async () => {
  const user = await applyChanges({displayName: '\u202eAna\u0007'});

  expect(user.displayName).toBe('Ana');
});

it.each([
  ['spaces', '   '],
  ['zero-width spaces', '\u200b\u200b'],
  ['Hangul fillers', '\u3164\u3164'],
])('refuses a display name of %s', async (_description, displayName) => {
  const {api} = await signIn();

  const response = await api.patch('/account').send({displayName});

  expect(response.body).toMatchObject({
    code: 'invalid_request',
    detail: expect.stringContaining('displayName'),
  });
});
