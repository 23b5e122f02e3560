import {
  acknowledgeNotifications,
  listPendingNotifications,
  type AppNotification,
} from '@/services/api/generated/api';
import {readDisplayedIds, saveDisplayedIds} from './pushStorage';

/**
 * The server lists a notification until it is acknowledged, and an
 * acknowledgement can be lost, so the device records what it has displayed.
 */
export async function deliverPendingNotifications(
  pushToken: string,
  displayNotification: (notification: AppNotification) => Promise<void>,
): Promise<void> {
  const {items} = await listPendingNotifications({pushToken});
  if (items.length === 0) {
    return;
  }
  const notificationIds = items.map(({id}) => id);
  const displayedIds = (await readDisplayedIds()).filter(id =>
    notificationIds.includes(id),
  );
  for (const notification of items) {
    if (!displayedIds.includes(notification.id)) {
      await displayNotification(notification);
      displayedIds.push(notification.id);
      await saveDisplayedIds(displayedIds);
    }
  }
  await acknowledgeNotifications({pushToken, notificationIds});
}
