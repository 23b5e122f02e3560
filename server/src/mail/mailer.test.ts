import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, it, onTestFinished} from 'vitest';
import {createSmtpMailer} from './mailer.js';

async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, callback) => {
      messages.push(await text(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return {messages, url: `smtp://127.0.0.1:${listener.address().port}`};
}

it('delivers a mail over SMTP from the configured sender', async () => {
  const {messages, url} = await startSmtpServer();

  await createSmtpMailer(url, 'login@example.com').sendMail({
    to: 'ana@example.com',
    subject: 'Code',
    text: '123456',
  });

  expect(messages).toEqual([
    expect.stringMatching(/From: login@example.com[^]*123456/),
  ]);
});
