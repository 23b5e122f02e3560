import {and, asc, eq, inArray} from 'drizzle-orm';
import {notificationPrefs} from '../../db/schema/accounts.js';
import {
  notifications,
  pendingDeliveries,
} from '../../db/schema/notifications.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {MAX_PENDING_NOTIFICATIONS, type AppNotification} from './schemas.js';
import {selectNotifications} from './selectNotifications.js';

export function listPendingNotifications(
  context: RequestContext,
  pushToken: string,
): Promise<AppNotification[]> {
  const {database, userId} = context;
  const pendingIds = database
    .select({id: pendingDeliveries.notificationId})
    .from(pendingDeliveries)
    .where(
      and(
        eq(pendingDeliveries.userId, userId),
        eq(pendingDeliveries.pushToken, pushToken),
      ),
    );
  // The user can disable a type between the enqueue and the device's fetch.
  const enabledTypes = database
    .select({type: notificationPrefs.type})
    .from(notificationPrefs)
    .where(
      and(eq(notificationPrefs.userId, userId), notificationPrefs.enabled),
    );
  return selectNotifications(context, {
    where: and(
      inArray(notifications.id, pendingIds),
      inArray(notifications.type, enabledTypes),
    ),
    orderBy: asc(notifications.id),
    limit: MAX_PENDING_NOTIFICATIONS,
  });
}
