import {expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';

const {database, clock, signIn} = await setUpTestServer();
const email = 'ana@example.com';

async function viewTitleOnNewDevice(title, editTimes = {}) {
  const {api} = await signIn({email});
  const lastTitleId = await insertTitle(database, title);
  await api
    .put('/resume')
    .send({lastTitleId, ...editTimes})
    .expect(204);
}

async function getLastTitle() {
  const {api} = await signIn({email});
  return (await api.get('/resume').expect(200)).body.lastTitle;
}

it('returns the last title viewed on any device', async () => {
  await viewTitleOnNewDevice({name: 'Matrix'});
  await viewTitleOnNewDevice({name: 'Bacurau'});

  expect(await getLastTitle()).toMatchObject({name: 'Bacurau'});
});

it('ignores an older view that is uploaded late', async () => {
  await viewTitleOnNewDevice({name: 'Matrix'});
  await viewTitleOnNewDevice(
    {name: 'Bacurau'},
    {updatedAt: '2027-01-10T12:00:00Z'},
  );

  expect(await getLastTitle()).toMatchObject({name: 'Matrix'});
});

it('does not offer a title that was deleted upstream', async () => {
  await viewTitleOnNewDevice({deletedAt: clock.getCurrentTime()});

  expect(await getLastTitle()).toBeNull();
});
