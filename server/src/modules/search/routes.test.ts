import fc from 'fast-check';
import {expect, it} from 'vitest';
import {insertIndexedTitle} from '../../../test/searchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {encodeCursor} from './cursor.js';

const server = await setUpTestServer();

it('requires a session', async () => {
  const response = await server.api.get('/search');

  expect(response.status).toBe(401);
});

it.each([
  {query: 'a'.repeat(201)},
  {query: ['a', 'b']},
  {type: 'book'},
  {genre: '99999999999'},
  {year: 'abc'},
  {decade: 1995},
  {country: 'Brasil'},
  {streamingServiceId: 'netflix,'},
  {sort: 'rating'},
  {cursor: 'abc'},
  {
    query: 'a',
    cursor: encodeCursor({phrases: ['a'], minPosition: 0, offset: -20}),
  },
  {
    query: 'a',
    cursor: encodeCursor({phrases: ['!'], minPosition: 0, offset: 20}),
  },
])('refuses the malformed request %j', async request => {
  const {api} = await server.signIn();

  const response = await api.get('/search').query(request);

  expect(response.status).toBe(400);
});

it('accepts any text as a query', async () => {
  await insertIndexedTitle(server.database);
  const {api} = await server.signIn();
  const queries = fc.oneof(
    fc.string(),
    fc.string({unit: 'binary'}),
    fc.string({unit: 'grapheme'}),
  );

  await fc.assert(
    fc.asyncProperty(queries, async query => {
      const response = await api.get('/search').query({query});
      expect(response.status).toBe(200);
    }),
    {seed: 1, examples: [["a' & !(b):* \\"], ['\0'], ['千'.repeat(200)]]},
  );
});
