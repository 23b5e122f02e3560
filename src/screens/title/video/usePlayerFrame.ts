import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {LANDSCAPE_ASPECT_RATIO, radii, sizes, spacing} from '@/styles/tokens';

interface PlayerFrame {
  width: number;
  height: number;
  marginHorizontal: number;
  borderRadius: number;
}

/** Edge to edge on a phone, and a card between the gutters on a tablet. */
export function usePlayerFrame(): PlayerFrame {
  const {contentWidth, isTablet} = useScreenLayout();
  const marginHorizontal = isTablet ? spacing.gutter : 0;
  const width = contentWidth - 2 * marginHorizontal;
  return {
    width,
    height: Math.max(sizes.minPlayerHeight, width / LANDSCAPE_ASPECT_RATIO),
    marginHorizontal,
    borderRadius: isTablet ? radii.card : 0,
  };
}
