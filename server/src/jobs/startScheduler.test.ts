import {expect, it, onTestFinished} from 'vitest';
import {createAbsentSources} from '../../test/absentSources.js';
import {setUpTestServer} from '../../test/testServer.js';
import {createLogger} from '../logger.js';
import {jobs} from './registry.js';
import {startScheduler} from './startScheduler.js';

const server = await setUpTestServer(createLogger('silent'));
const pool = server.database.$client;

async function startInstance() {
  const scheduler = await startScheduler(pool.options.connectionString, {
    ...server,
    catalogSources: createAbsentSources(server.url),
  });
  onTestFinished(scheduler.stop);
}

const listSchedules = async () =>
  (await pool.query('SELECT * FROM pgboss.schedule')).rows;

it('schedules each job once when two instances start together', async () => {
  await Promise.all([startInstance(), startInstance()]);

  expect(await listSchedules()).toHaveLength(jobs.length);
});

it('requests a missed availability check after an outage', async () => {
  await startInstance();

  expect(await listSchedules()).toContainEqual(
    expect.objectContaining({
      name: 'check-availability',
      options: expect.objectContaining({missed: 'once'}),
    }),
  );
});
