import {useAutomaticSync} from '@/hooks/useAutomaticSync';
import {usePlayHub} from '@/hooks/usePlayHub';
import {usePracticePackDownload} from '@/hooks/usePracticePack';
import {usePushDelivery} from '@/hooks/usePushDelivery';
import {useReminders} from '@/hooks/useReminders';
import {useSystemTheme} from '@/hooks/useSystemTheme';
import {useWidgetUpdates} from '@/hooks/useWidgetUpdates';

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
