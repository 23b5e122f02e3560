import {noop} from 'es-toolkit';
import {expect, it} from 'vitest';
import {getLocalDatabaseUrl} from '../../dev/localDatabases.js';
import {captureExit} from '../../test/captureExit.js';
import {startHttpServer} from '../http/startHttpServer.js';
import {checkDatabaseOrExit} from './checkDatabase.js';

const checkDatabase = (url, probeQuery) =>
  captureExit(() => checkDatabaseOrExit(url, probeQuery));

const createExpectedExit = fix => ({
  exitCode: 1,
  messages: [expect.stringContaining(fix)],
});

it('says to start PostgreSQL when its port is closed', async () => {
  const listener = await startHttpServer(noop);
  await listener.close();

  const exit = await checkDatabase(listener.url.replace('http', 'postgres'));

  expect(exit).toEqual(createExpectedExit('Start it, or set DATABASE_URL'));
});

it('says where to set the login when it is refused', async () => {
  const url = new URL(getLocalDatabaseUrl('postgres'));
  url.username = 'matine_absent_role';

  const exit = await checkDatabase(url.href);

  expect(exit).toEqual(createExpectedExit('Set DATABASE_URL=postgres://USER'));
});

it('says to create a database that does not exist', async () => {
  const exit = await checkDatabase(getLocalDatabaseUrl('matine_absent'));

  expect(exit).toEqual(createExpectedExit('createdb'));
});

it('says to migrate when the probed table does not exist', async () => {
  const exit = await checkDatabase(
    getLocalDatabaseUrl('postgres'),
    'SELECT FROM matine_absent_table',
  );

  expect(exit).toEqual(createExpectedExit('npm run migrate'));
});
