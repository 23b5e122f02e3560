import {randomInt} from 'node:crypto';
import {z} from 'zod';
import {signInCodes} from '../../db/schema/accounts.js';
import {ApiError} from '../../http/apiError.js';
import type {PublicRequestContext} from '../../http/defineRoute.js';
import {
  consumeRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../http/rateLimit.js';
import {CODE_LIFETIME_MINUTES, createSignInMail} from './createSignInMail.js';
import {INVALID_EMAIL, MAIL_UNAVAILABLE} from './errors.js';
import {hashText} from './hashText.js';

export const CODES_PER_EMAIL: RateLimit = {
  name: 'codes-per-email',
  maxRequestCount: 6,
  windowSeconds: 3600,
};

/** High, because Brazilian mobile carriers put many customers behind one address. */
export const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes-per-address',
  maxRequestCount: 120,
  windowSeconds: 3600,
};

export async function sendSignInCode(
  context: PublicRequestContext,
  email: string,
): Promise<void> {
  const {database, mailer, logger, locale, now, clientAddress} = context;
  if (!z.email().safeParse(email).success) {
    throw new ApiError(INVALID_EMAIL);
  }
  await consumeRateLimit(database, CODES_PER_ADDRESS, clientAddress);
  await consumeRateLimit(database, CODES_PER_EMAIL, email);

  const code = randomInt(1_000_000).toString().padStart(6, '0');
  // Sent before it is stored, so that a mail failure leaves the previous code valid.
  try {
    await mailer.sendMail(createSignInMail(email, code, locale));
  } catch (error) {
    logger.error(
      {smtpErrorCode: (error as NodeJS.ErrnoException).code},
      'sign-in mail was not sent',
    );
    // No code was issued, so retries during an outage must not lock the email out.
    await refundRateLimit(database, CODES_PER_EMAIL, email);
    throw new ApiError(MAIL_UNAVAILABLE);
  }

  const storedCode = {
    codeHash: hashText(`${email}:${code}`),
    attemptCount: 0,
    expiresAt: new Date(now.getTime() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insert(signInCodes)
    .values({emailHash: hashText(email), ...storedCode})
    .onConflictDoUpdate({target: signInCodes.emailHash, set: storedCode});
}
