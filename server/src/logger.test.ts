import {beforeEach, expect, it, onTestFinished, vi} from 'vitest';
import {setUpTestServer} from '../test/testServer.js';
import {createLogger} from './logger.js';

const EMAIL = 'ana@example.com';

let log = '';
const {api, database, mailer, signIn} = await setUpTestServer(
  createLogger('trace', {write: line => (log += line)}),
);

beforeEach(() => {
  log = '';
});

async function signInByMail() {
  await api.post('/auth/code').send({email: EMAIL});
  const code = mailer.getLastCode();
  const {body} = await api.post('/auth/verify').send({email: EMAIL, code});
  return {email: EMAIL, code, token: body.token};
}

const waitForLog = text => vi.waitUntil(() => log.includes(text), 30_000);

it.each(['email', 'code', 'token'])(
  'does not log the %s of a sign-in',
  async field => {
    const credentials = await signInByMail();

    await api.get('/account').auth(credentials.token, {type: 'bearer'});

    await waitForLog('/account');
    // The boundaries keep a code from matching the digits of a timestamp or a process id.
    expect(log).not.toMatch(
      new RegExp(`(?<!\\d|"pid":)${credentials[field]}(?!\\d)`),
    );
  },
);

it('does not log a query string', async () => {
  const user = await signIn();

  await user.api.get('/notifications/pending?pushToken=ana-phone');

  await waitForLog('/notifications/pending');
  expect(log).not.toContain('ana-phone');
});

it('does not log the recipient that an SMTP error names', async () => {
  vi.spyOn(mailer, 'sendMail').mockRejectedValue(
    new Error(`550 <${EMAIL}> rejected`),
  );

  await api.post('/auth/code').send({email: EMAIL});

  await waitForLog('sign-in mail was not sent');
  expect(log).not.toContain(EMAIL);
});

it('does not log the parameters or the row of a failed query', async () => {
  await database.execute(
    'ALTER TABLE users ADD CONSTRAINT refuse_rows CHECK (false)',
  );
  onTestFinished(async () => {
    await database.execute('ALTER TABLE users DROP CONSTRAINT refuse_rows');
  });

  await signInByMail();

  await waitForLog('refuse_rows');
  expect(log).not.toContain(EMAIL);
});

it('does not log a body that cannot be parsed', async () => {
  await api.post('/auth/code').type('json').send(`{"email":"${EMAIL}"`);

  await waitForLog('"statusCode":400');
  expect(log).not.toContain(EMAIL);
});
