import {randomBytes} from 'node:crypto';
import type {AppContext} from '../../context.js';
import {sessions} from '../../db/schema/accounts.js';
import {getAccount} from '../account/getAccount.js';
import {hashText} from './hashText.js';
import type {SignInResult} from './schemas.js';

export async function createSession(
  context: AppContext,
  userId: string,
): Promise<SignInResult> {
  const token = randomBytes(32).toString('base64url');
  await context.database.insert(sessions).values({
    tokenHash: hashText(token),
    userId,
    createdAt: context.clock.getCurrentTime(),
  });
  return {token, ...(await getAccount(context, userId))};
}
