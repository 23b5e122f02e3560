import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {LANDSCAPE_ASPECT_RATIO, sizes} from '@/styles/tokens';

const PLAYER_MARGIN = 12;
/** Keeps the slide's actions in view on a tablet in landscape. */
const MAX_SCREEN_HEIGHT_FRACTION = 0.5;

export function usePlayerSize(): {width: number; height: number} {
  const {contentWidth, screenHeight} = useScreenLayout();
  const width = Math.min(
    contentWidth - 2 * PLAYER_MARGIN,
    Math.round(
      screenHeight * MAX_SCREEN_HEIGHT_FRACTION * LANDSCAPE_ASPECT_RATIO,
    ),
  );
  return {
    width,
    height: Math.max(
      sizes.minPlayerHeight,
      Math.round(width / LANDSCAPE_ASPECT_RATIO),
    ),
  };
}
