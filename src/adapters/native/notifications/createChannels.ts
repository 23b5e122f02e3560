import notifee from '@notifee/react-native';
import {i18n} from '@/i18n/i18n';
import {NOTIFICATION_TYPES} from '@/services/notifications/notificationTypes';

/** Creates an Android channel per type, or renames the existing ones to the current language. */
export function createChannels(): Promise<void> {
  return notifee.createChannels(
    NOTIFICATION_TYPES.map(type => ({
      id: type,
      name: i18n.t(`settings:notificationType.${type}.label`),
      description: i18n.t(`settings:notificationType.${type}.description`),
      sound: 'default',
    })),
  );
}
