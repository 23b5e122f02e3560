import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {NotificationCenter} from '@/services/notifications/createPushGateway';
import {createChannels} from './createChannels';
import {toNotifeeNotification} from './toNotifeeNotification';
import {trackNotificationPresses} from './trackNotificationPresses';

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

export function createNotificationCenter(): NotificationCenter {
  return {
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    hasPermission,
    // Notifee's method does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    onNotificationPress: trackNotificationPresses(),
    displayNotification: async notification => {
      // iOS rejects a display without permission, which would build up a backlog in the outbox.
      if (await hasPermission()) {
        await createChannels();
        await notifee.displayNotification(toNotifeeNotification(notification));
      }
    },
    removeDisplayedNotifications: () => notifee.cancelDisplayedNotifications(),
  };
}
