import {once, range} from 'es-toolkit';
import {expect, it, onTestFinished, vi} from 'vitest';
import {setUpTestServer} from '../../test/testServer.js';
import {createLogger} from '../logger.js';
import {MAX_WAITING_QUERY_COUNT} from './loadShedding.js';

const server = await setUpTestServer(createLogger('silent'));
const pool = server.database.$client;

/** Holds every connection and queues queries behind them. The returned function releases the connections. */
async function saturatePool(waitingCount) {
  const clients = await Promise.all(
    range(pool.options.max).map(() => pool.connect()),
  );
  const queries = range(waitingCount).map(() => pool.query('SELECT 1'));
  const drainPool = once(async () => {
    clients.forEach(client => client.release());
    await Promise.all(queries);
  });
  onTestFinished(drainPool);
  return drainPool;
}

/** Drains the pool once `request` has joined its queue. */
async function sendBehindBacklog(request, waitingCount) {
  const drainPool = await saturatePool(waitingCount);
  const [response] = await Promise.all([
    request,
    vi
      .waitUntil(() => pool.waitingCount > waitingCount, {timeout: 10_000})
      .then(drainPool),
  ]);
  return response;
}

it('refuses a request past the backlog limit with 503, Retry-After and a localized message', async () => {
  const {api} = await server.signIn();
  await saturatePool(MAX_WAITING_QUERY_COUNT + 1);

  const response = await api.get('/account').set('Accept-Language', 'es');

  expect(response).toMatchObject({
    status: 503,
    headers: {'retry-after': '5'},
    body: {
      code: 'server_overloaded',
      message: expect.stringContaining('Inténtalo de nuevo'),
    },
  });
});

it('stores nothing of a refused write', async () => {
  const {api} = await server.signIn({theme: 'light'});
  const drainPool = await saturatePool(MAX_WAITING_QUERY_COUNT + 1);

  await api.patch('/account').send({theme: 'dark'}).expect(503);

  await drainPool();
  expect((await api.get('/account')).body.user.theme).toBe('light');
});

it('queues a request at the backlog limit', async () => {
  const {api} = await server.signIn();

  const response = await sendBehindBacklog(
    api.get('/account'),
    MAX_WAITING_QUERY_COUNT,
  );

  expect(response.status).toBe(200);
});

it('queues a health check past the backlog limit', async () => {
  const response = await sendBehindBacklog(
    server.api.get('/health'),
    MAX_WAITING_QUERY_COUNT + 1,
  );

  expect(response.status).toBe(200);
});
