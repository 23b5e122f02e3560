import {and, eq, inArray} from 'drizzle-orm';
import {pendingDeliveries} from '../../db/schema/notifications.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import type {Acknowledgement} from './schemas.js';

export async function acknowledgeNotifications(
  context: RequestContext,
  {pushToken, notificationIds}: Acknowledgement,
): Promise<void> {
  await runUserTransaction(context, transaction =>
    transaction
      .delete(pendingDeliveries)
      .where(
        and(
          eq(pendingDeliveries.userId, context.userId),
          eq(pendingDeliveries.pushToken, pushToken),
          inArray(
            pendingDeliveries.notificationId,
            notificationIds.map(Number),
          ),
        ),
      ),
  );
}
