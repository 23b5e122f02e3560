import LinearGradient from 'react-native-linear-gradient';
import {createPushGateway} from '@/services/notifications/createPushGateway';
import type {DeviceAdapters} from '../DeviceAdapters';
import {applySystemTheme} from './applySystemTheme';
import {createWidgetStore} from './createWidgetStore';
import {fileSharing} from './fileSharing';
import {createNotificationCenter} from './notifications/createNotificationCenter';
import {createReminderScheduler} from './notifications/createReminderScheduler';
import {readBundledPack} from './readBundledPack';
import {secureStorage} from './secureStorage';
import {YouTubePlayer} from './trailer/YouTubePlayer';

/** Also registers the notification and widget handlers, which a background launch needs. */
export function createNativeAdapters(): DeviceAdapters {
  return {
    pushGateway: createPushGateway(createNotificationCenter()),
    reminderScheduler: createReminderScheduler(),
    widgetStore: createWidgetStore(),
    secureStorage,
    fileSharing,
    readBundledPack,
    applySystemTheme,
    TrailerPlayer: YouTubePlayer,
    LinearGradient,
  };
}
