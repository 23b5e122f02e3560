import {expect, it} from 'vitest';
import {setUpTestServer} from '../../../test/testServer.js';

const {signIn} = await setUpTestServer();

it.each([
  ['/titles/603', 400],
  ['/titles/movie:1%00', 400],
  ['/titles/series:1/seasons/-1', 400],
  ['/people/1.5', 400],
  ['/people/99999999999', 400],
  ['/franchises?cursor=abc', 400],
  ['/releases?cursor=99999999999', 400],
  ['/titles/movie:1', 404],
  ['/titles/series:1/seasons/1', 404],
  ['/people/1', 404],
])('answers %s with status %i', async (path, expectedStatus) => {
  const {api} = await signIn();

  expect((await api.get(path)).status).toBe(expectedStatus);
});
