import {expect, it} from 'vitest';
import {setUpTestServer} from '../../test/testServer.js';

const {api} = await setUpTestServer();

it('answers an unknown path with a coded 404', async () => {
  expect(await api.get('/unknown')).toMatchObject({
    status: 404,
    body: {code: 'not_found'},
  });
});

it('answers malformed JSON with 400', async () => {
  const response = await api.post('/auth/code').type('json').send('{"email":');

  expect(response.status).toBe(400);
});

it('answers an oversized body with 413', async () => {
  const response = await api
    .post('/auth/code')
    .send({email: 'a'.repeat(300_000)});

  expect(response.status).toBe(413);
});

it.each([
  ['en-GB,en;q=0.9', 'Sign in again'],
  ['de', 'Entre de novo'],
])(
  'writes the message for Accept-Language %s',
  async (acceptLanguage, expectedText) => {
    const response = await api
      .get('/account')
      .set('Accept-Language', acceptLanguage);

    expect(response.body.message).toContain(expectedText);
  },
);
