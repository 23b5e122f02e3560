import {eq} from 'drizzle-orm';
import {
  NOTIFICATION_TYPES,
  notificationPrefs,
  users,
} from '../../db/schema/accounts.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from './runUserTransaction.js';
import type {AccountChanges} from './schemas.js';

export async function updateAccount(
  context: RequestContext,
  changes: AccountChanges,
): Promise<void> {
  const {userId} = context;
  const {notificationPrefs: enabledByType = {}, ...userChanges} = changes;
  await runUserTransaction(context, async transaction => {
    if (Object.keys(userChanges).length > 0) {
      await transaction
        .update(users)
        .set(userChanges)
        .where(eq(users.id, userId));
    }
    for (const type of NOTIFICATION_TYPES) {
      const enabled = enabledByType[type];
      if (enabled !== undefined) {
        await transaction
          .insert(notificationPrefs)
          .values({userId, type, enabled})
          .onConflictDoUpdate({
            target: [notificationPrefs.userId, notificationPrefs.type],
            set: {enabled},
          });
      }
    }
  });
}
