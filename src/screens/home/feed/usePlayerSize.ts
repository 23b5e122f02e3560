import {useScreenLayout} from '@/hooks/useScreenLayout';
import {LANDSCAPE_ASPECT_RATIO} from '../../title/Thumbnail';

/** YouTube's terms require a player of at least 200×200. */
const MIN_PLAYER_HEIGHT = 200;
const PLAYER_MARGIN = 12;

export function usePlayerSize(): {width: number; height: number} {
  const width = useScreenLayout().contentWidth - 2 * PLAYER_MARGIN;
  return {
    width,
    height: Math.max(
      MIN_PLAYER_HEIGHT,
      Math.round(width / LANDSCAPE_ASPECT_RATIO),
    ),
  };
}
