import {invariant} from 'es-toolkit';
import type {Mail, Mailer} from '../src/mail/mailer.js';

export interface RecordingMailer extends Mailer {
  sentMails: Mail[];
  getLastCode(): string;
}

export function createRecordingMailer(): RecordingMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    sendMail: async mail => sentMails.push(mail),
    getLastCode: () => {
      const code = sentMails.at(-1)?.text.match(/\d{6}/)?.[0];
      invariant(code, 'no mail with a sign-in code was sent');
      return code;
    },
  };
}

export const consoleMailer: Mailer = {
  sendMail: async ({to, subject}) => console.log(`Mail to ${to}: ${subject}`),
};
