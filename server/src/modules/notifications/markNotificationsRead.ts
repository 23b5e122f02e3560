import {and, eq, not} from 'drizzle-orm';
import {notifications} from '../../db/schema/notifications.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';

export async function markNotificationsRead(
  context: RequestContext,
): Promise<void> {
  await runUserTransaction(context, transaction =>
    transaction
      .update(notifications)
      .set({isRead: true})
      .where(
        and(
          eq(notifications.userId, context.userId),
          not(notifications.isRead),
        ),
      ),
  );
}
