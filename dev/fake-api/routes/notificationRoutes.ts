import type {
  AppNotification,
  NotificationPage,
} from '@/services/api/generated/api';
import type {FakeRoutes} from '../FakeRoutes';

/** `POST /notifications/read` mutates the elements of `notifications`. */
export function createNotificationRoutes(
  notifications: AppNotification[] = [],
): FakeRoutes {
  return {
    'GET /notifications': (): NotificationPage => ({
      items: notifications,
      nextCursor: null,
    }),
    'POST /notifications/read': () => {
      for (const notification of notifications) {
        notification.isRead = true;
      }
    },
  };
}
