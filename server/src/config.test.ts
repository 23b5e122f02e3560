import {expect, it, vi} from 'vitest';
import {captureExit} from '../test/captureExit.js';
import {loadConfig, serverConfigSchema} from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/matine',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'login@example.com',
};

function loadServerConfig(overrides) {
  const variables = {...REQUIRED_VARIABLES, ...overrides};
  for (const name of Object.keys(serverConfigSchema.shape)) {
    vi.stubEnv(name, variables[name] ?? '');
  }
  return loadConfig(serverConfigSchema);
}

it('uses the default of a variable whose value is empty', () => {
  expect(loadServerConfig({HOST: '', PORT: ''})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

it.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/matine'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Matinê'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['TMDB_REQUESTS_PER_SECOND', '0'],
  ['TMDB_API_URL', 'localhost'],
])('exits and names %s when its value is %j', async (name, value) => {
  const exit = await captureExit(() => loadServerConfig({[name]: value}));

  expect(exit).toEqual({
    exitCode: 1,
    messages: [expect.stringContaining(name)],
  });
});

it('lists every invalid variable in one message', async () => {
  const {messages} = await captureExit(() =>
    loadServerConfig({DATABASE_URL: '', SMTP_URL: ''}),
  );

  expect(messages).toEqual([expect.stringMatching(/DATABASE_URL.*SMTP_URL/s)]);
});

it('does not print an invalid value, which can hold a password', async () => {
  const {messages} = await captureExit(() =>
    loadServerConfig({SMTP_URL: 'imap://ana:secret@localhost'}),
  );

  expect(messages).toEqual([expect.not.stringContaining('secret')]);
});
