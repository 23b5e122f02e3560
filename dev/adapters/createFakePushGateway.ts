import type {PushGateway} from '@/adapters/PushGateway';
import type {AppNotification} from '@/services/api/generated/api';
import {createPushGateway} from '@/services/notifications/createPushGateway';
import {
  getNotificationPath,
  type NotificationTarget,
} from '@/services/notifications/getNotificationPath';

export interface FakePushGateway extends PushGateway {
  displayedNotifications: AppNotification[];
  /** The system's answer to a permission request or check. */
  isPermissionGranted: boolean;
  hasOpenedSystemSettings: boolean;
  pressNotification(notification: NotificationTarget): void;
}

/** Fetches messages as the phone does, and records them instead of displaying them. */
export function createFakePushGateway(): FakePushGateway {
  let pressListener: ((path: string) => void) | null = null;
  const gateway: FakePushGateway = {
    displayedNotifications: [],
    isPermissionGranted: true,
    hasOpenedSystemSettings: false,
    pressNotification: notification =>
      pressListener?.(getNotificationPath(notification)),
    ...createPushGateway({
      requestPermission: async () => gateway.isPermissionGranted,
      hasPermission: async () => gateway.isPermissionGranted,
      openSystemSettings: async () => {
        gateway.hasOpenedSystemSettings = true;
      },
      onNotificationPress: listener => {
        pressListener = listener;
        return () => {
          pressListener = null;
        };
      },
      displayNotification: async notification => {
        gateway.displayedNotifications.push(notification);
      },
      removeDisplayedNotifications: async () => {
        gateway.displayedNotifications = [];
      },
    }),
  };
  return gateway;
}
