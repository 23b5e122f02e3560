import type {
  AppNotification,
  NotificationAcknowledgement,
  PendingNotifications,
} from '@/services/api/generated/api';
import type {FakeRoutes} from '../FakeRoutes';

export function createPushRoutes(outbox: AppNotification[] = []): FakeRoutes {
  const acknowledgedIds: string[] = [];
  return {
    'PUT /push-token': () => undefined,
    'GET /notifications/pending': (): PendingNotifications => ({
      items: outbox.filter(({id}) => !acknowledgedIds.includes(id)),
    }),
    'POST /notifications/acknowledge': ({body}) => {
      acknowledgedIds.push(
        ...(body as NotificationAcknowledgement).notificationIds,
      );
    },
  };
}
