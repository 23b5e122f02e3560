import type {PushGateway} from '@/adapters/PushGateway';
import type {AppNotification} from '@/services/api/generated/api';
import {createPushGateway} from '@/services/notifications/createPushGateway';

export interface FakePushGateway extends PushGateway {
  displayedNotifications: AppNotification[];
  /** The system's answer to a permission request or check. */
  isPermissionGranted: boolean;
  hasOpenedSystemSettings: boolean;
}

/** Fetches messages as the phone does, and records them instead of displaying them. */
export function createFakePushGateway(): FakePushGateway {
  const gateway: FakePushGateway = {
    displayedNotifications: [],
    isPermissionGranted: true,
    hasOpenedSystemSettings: false,
    ...createPushGateway({
      requestPermission: async () => gateway.isPermissionGranted,
      hasPermission: async () => gateway.isPermissionGranted,
      openSystemSettings: async () => {
        gateway.hasOpenedSystemSettings = true;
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
