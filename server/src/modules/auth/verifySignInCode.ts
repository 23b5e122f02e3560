import {and, eq, sql} from 'drizzle-orm';
import {signInCodes} from '../../db/schema/accounts.js';
import {ApiError} from '../../http/apiError.js';
import type {PublicRequestContext} from '../../http/defineRoute.js';
import {findOrCreateUser} from '../account/findOrCreateUser.js';
import {createSession} from './createSession.js';
import {ATTEMPTS_EXHAUSTED, EXPIRED_CODE, INCORRECT_CODE} from './errors.js';
import {hashText} from './hashText.js';
import type {CodeVerification, SignInResult} from './schemas.js';

export const MAX_ATTEMPT_COUNT = 5;

async function consumeCode(
  {database, now}: PublicRequestContext,
  email: string,
  code: string,
): Promise<void> {
  const matchesEmail = eq(signInCodes.emailHash, hashText(email));
  // Counted before the comparison, so that concurrent guesses share the limit.
  const [storedCode] = await database
    .update(signInCodes)
    .set({attemptCount: sql`${signInCodes.attemptCount} + 1`})
    .where(matchesEmail)
    .returning();
  if (!storedCode || storedCode.expiresAt <= now) {
    throw new ApiError(EXPIRED_CODE);
  }
  if (storedCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(ATTEMPTS_EXHAUSTED);
  }
  const {rowCount} = await database
    .delete(signInCodes)
    .where(
      and(matchesEmail, eq(signInCodes.codeHash, hashText(`${email}:${code}`))),
    );
  if (rowCount === 0) {
    throw new ApiError(
      storedCode.attemptCount === MAX_ATTEMPT_COUNT
        ? ATTEMPTS_EXHAUSTED
        : INCORRECT_CODE,
    );
  }
}

export async function verifySignInCode(
  context: PublicRequestContext,
  {email, code, theme}: CodeVerification,
): Promise<SignInResult> {
  await consumeCode(context, email, code);
  const userId = await findOrCreateUser(context.database, {
    email,
    theme,
    locale: context.locale,
    createdAt: context.now,
  });
  return createSession(context, userId);
}
