import {AndroidStyle, type Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  getNotificationPath,
  type NotificationTarget,
} from '@/services/notifications/getNotificationPath';
import {lightColors} from '@/styles/tokens';

/** The drawable that plugins/withNotificationIcon.js adds. */
const SMALL_ICON_NAME = 'notification_icon';

interface NotificationContent extends NotificationTarget {
  id: string;
  heading: string;
  body: string;
}

/** On Android, Notifee reads titles and bodies as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export function toNotifeeNotification(
  content: NotificationContent,
): Notification {
  const body = escapeText(content.body);
  return {
    id: `${content.type}-${content.id}`,
    title: escapeText(content.heading),
    body,
    data: {path: getNotificationPath(content)},
    android: {
      channelId: content.type,
      smallIcon: SMALL_ICON_NAME,
      color: lightColors.accent,
      style: {type: AndroidStyle.BIGTEXT, text: body},
      // Without this action, a press does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {threadId: content.type, sound: 'default'},
  };
}
