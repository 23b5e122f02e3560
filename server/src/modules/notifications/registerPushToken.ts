import {and, eq, ne} from 'drizzle-orm';
import {pushDevices} from '../../db/schema/notifications.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';

/** Replaces the session's previous token. A token registered again keeps its pending deliveries. */
export function registerPushToken(
  context: RequestContext,
  pushToken: string,
): Promise<void> {
  const {userId, tokenHash} = context;
  return runUserTransaction(context, async transaction => {
    await transaction
      .delete(pushDevices)
      .where(
        and(
          eq(pushDevices.tokenHash, tokenHash),
          ne(pushDevices.pushToken, pushToken),
        ),
      );
    await transaction
      .insert(pushDevices)
      .values({userId, pushToken, tokenHash})
      .onConflictDoUpdate({
        target: [pushDevices.userId, pushDevices.pushToken],
        set: {tokenHash},
      });
  });
}
