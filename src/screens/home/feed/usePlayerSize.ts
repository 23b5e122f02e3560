import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {LANDSCAPE_ASPECT_RATIO, sizes} from '@/styles/tokens';

const PLAYER_MARGIN = 12;

export function usePlayerSize(): {width: number; height: number} {
  const width = useScreenLayout().contentWidth - 2 * PLAYER_MARGIN;
  return {
    width,
    height: Math.max(
      sizes.minPlayerHeight,
      Math.round(width / LANDSCAPE_ASPECT_RATIO),
    ),
  };
}
