import {Agent} from 'node:http';
import {once} from 'es-toolkit';
import supertest from 'supertest';
import {expect, it} from 'vitest';
import {startHttpServer} from './startHttpServer.js';

it('ends a keep-alive connection that was busy when the server closed', async () => {
  const closeServer = once(() => server.close());
  const server = await startHttpServer((_request, response) => {
    closeServer();
    response.end();
  });
  const agent = new Agent({keepAlive: true, maxSockets: 1});
  const sendRequest = () => supertest(server.url).get('/').agent(agent);

  const responses = await Promise.all([sendRequest(), sendRequest()]);

  expect(responses.map(({headers}) => headers.connection)).toEqual([
    'keep-alive',
    'close',
  ]);
});
