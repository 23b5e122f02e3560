import {expect, it} from 'vitest';
import {setUpTestServer} from '../test/testServer.js';

const {api} = await setUpTestServer();

it('forbids HTTP caches to store a response', async () => {
  const response = await api.get('/health');

  expect(response.headers['cache-control']).toBe('no-store');
});
