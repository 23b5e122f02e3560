import {useSystemTheme} from './hooks/device/useSystemTheme';
import {useWidgetUpdates} from './hooks/device/useWidgetUpdates';
import {usePushDelivery} from './hooks/notifications/usePushDelivery';
import {useReminders} from './hooks/notifications/useReminders';
import {usePlayHub} from './hooks/quiz/usePlayHub';
import {usePracticePackDownload} from './hooks/quiz/usePracticePack';
import {useAutomaticSync} from './hooks/store/useAutomaticSync';

/** Work that belongs to no screen. */
export function BackgroundEffects(): null {
  useAutomaticSync();
  // Offline practice builds on the hub's cached progress, even if the hub was never opened.
  usePlayHub();
  usePracticePackDownload();
  usePushDelivery();
  useReminders();
  useSystemTheme();
  useWidgetUpdates();
  return null;
}
