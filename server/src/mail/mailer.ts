import nodemailer from 'nodemailer';

/** Below the app's 8 s request timeout, so that the user sees the mail error. */
const SMTP_TIMEOUT_MS = 6000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from},
  );
}
