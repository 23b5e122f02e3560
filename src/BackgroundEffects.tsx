import {useAutomaticSync} from '@/hooks/useAutomaticSync';
import {usePushDelivery} from '@/hooks/usePushDelivery';

/** Work that belongs to no screen. */
export function BackgroundEffects(): null {
  useAutomaticSync();
  usePushDelivery();
  return null;
}
