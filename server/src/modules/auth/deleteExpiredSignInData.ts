import {lt} from 'drizzle-orm';
import {rateLimits, signInCodes} from '../../db/schema/accounts.js';
import type {JobContext} from '../../jobs/job.js';

export async function deleteExpiredSignInData({
  database,
  clock,
}: JobContext): Promise<void> {
  const now = clock.getCurrentTime();
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
