import {useAutomaticSync} from '@/hooks/useAutomaticSync';

/** Work that belongs to no screen. */
export function BackgroundEffects(): null {
  useAutomaticSync();
  return null;
}
