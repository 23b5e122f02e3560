import {describe, expect, it, vi} from 'vitest';
import {setUpTestServer} from '../../../test/testServer.js';
import {sessions, signInCodes} from '../../db/schema/accounts.js';
import {createLogger} from '../../logger.js';
import {CODES_PER_ADDRESS, CODES_PER_EMAIL} from './sendSignInCode.js';
import {MAX_ATTEMPT_COUNT} from './verifySignInCode.js';

const EMAIL = 'ana@example.com';
const {api, clock, database, mailer, runJob, signIn} = await setUpTestServer(
  createLogger('silent'),
);

const postEmail = (email = EMAIL) => api.post('/auth/code').send({email});
const verifyCode = (code, email = EMAIL) =>
  api.post('/auth/verify').send({email, code});

async function requestCode(email = EMAIL) {
  await postEmail(email);
  return mailer.getLastCode();
}

async function submitWrongCodes(count) {
  return Promise.all(Array.from({length: count}, () => verifyCode('wrong')));
}

describe('POST /auth/code', () => {
  it('mails a six-digit code in the requested language', async () => {
    await postEmail().set('Accept-Language', 'es-MX').expect(204);

    expect(mailer.sentMails).toMatchObject([
      {to: EMAIL, subject: expect.stringMatching(/^\d{6} es tu código/)},
    ]);
  });

  it.each([
    'ana',
    'ana@example.com\r\nBcc: bia@example.com',
    'ana@example.com, bia@example.com',
  ])('refuses the address %j', async email => {
    const response = await postEmail(email);

    expect(response.body.code).toBe('invalid_email');
    expect(mailer.sentMails).toEqual([]);
  });

  it('accepts an address pasted with invisible characters', async () => {
    await postEmail(`\u202a${EMAIL}\u202c`);

    expect(mailer.sentMails).toMatchObject([{to: EMAIL}]);
  });

  it('limits the codes sent to one email', async () => {
    await Promise.all(
      Array.from({length: CODES_PER_EMAIL.maxRequestCount}, () => postEmail()),
    );

    expect((await postEmail()).status).toBe(429);
  });

  it('limits the codes requested from one address', async () => {
    for (let index = 0; index < CODES_PER_ADDRESS.maxRequestCount; index++) {
      await postEmail(`user${index}@example.com`);
    }

    expect((await postEmail()).status).toBe(429);
  });

  it('answers 503 when the mail is not accepted', async () => {
    vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('refused'));

    const response = await postEmail();

    expect(response).toMatchObject({
      status: 503,
      body: {code: 'mail_unavailable'},
    });
  });

  it("does not count a failed mail against the email's limit", async () => {
    const sendMail = vi.spyOn(mailer, 'sendMail');
    for (let index = 0; index < CODES_PER_EMAIL.maxRequestCount; index++) {
      sendMail.mockRejectedValueOnce(new Error('refused'));
      await postEmail();
    }

    expect((await postEmail()).status).toBe(204);
  });
});

describe('POST /auth/verify', () => {
  it('returns a token that authenticates the account', async () => {
    const {body} = await verifyCode(await requestCode());

    const response = await api
      .get('/account')
      .auth(body.token, {type: 'bearer'});

    expect(response.body.user.email).toBe(EMAIL);
  });

  it('opens the same account however the email is spaced or capitalized', async () => {
    const first = await verifyCode(await requestCode());

    const second = await verifyCode(
      await requestCode(' Ana@Example.COM '),
      'ANA@example.com',
    );

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('accepts a code pasted with spaces', async () => {
    const code = await requestCode();

    expect(
      (await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}`)).status,
    ).toBe(200);
  });

  it('derives no display name from the email', async () => {
    const email = 'zuleide@example.com';

    const {body} = await verifyCode(await requestCode(email), email);

    expect(body.user.displayName).not.toContain('zuleide');
  });

  it('answers a wrong code with 400', async () => {
    await requestCode();

    expect(await verifyCode('wrong')).toMatchObject({
      status: 400,
      body: {code: 'incorrect_code'},
    });
  });

  it('accepts the right code on the last attempt', async () => {
    const code = await requestCode();
    await submitWrongCodes(MAX_ATTEMPT_COUNT - 1);

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('refuses the right code after five wrong ones', async () => {
    const code = await requestCode();
    await submitWrongCodes(MAX_ATTEMPT_COUNT);

    expect((await verifyCode(code)).body.code).toBe('attempts_exhausted');
  });

  it('refuses a code after ten minutes', async () => {
    const code = await requestCode();
    clock.advanceTime(10 * 60_000);

    expect((await verifyCode(code)).body.code).toBe('expired_code');
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 400,
    ]);
  });

  it('stores the token hashed', async () => {
    const {body} = await verifyCode(await requestCode());

    expect(
      JSON.stringify(await database.select().from(sessions)),
    ).not.toContain(body.token);
  });
});

it('refuses a token after sign-out', async () => {
  const user = await signIn();

  await user.api.delete('/auth/session');

  expect((await user.api.get('/account')).status).toBe(401);
});

it('deletes expired codes', async () => {
  await requestCode();
  clock.advanceTime(11 * 60_000);

  await runJob('delete-expired-sign-in-data');

  expect(await database.$count(signInCodes)).toBe(0);
});
