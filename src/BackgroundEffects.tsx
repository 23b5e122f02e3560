import {useAutomaticSync} from '@/hooks/useAutomaticSync';
import {usePracticePackDownload} from '@/hooks/usePracticePack';
import {usePushDelivery} from '@/hooks/usePushDelivery';

/** Work that belongs to no screen. */
export function BackgroundEffects(): null {
  useAutomaticSync();
  usePracticePackDownload();
  usePushDelivery();
  return null;
}
