import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';

const MIN_REGULAR_HEIGHT = 700;
/** What the header, a prompt, four options and the feedback panel take. */
const CONTROLS_HEIGHT = {regular: 590, compact: 480, tablet: 640};
const MIN_ARTWORK_HEIGHT = 72;
const MAX_ARTWORK_HEIGHT_RATIO = 9 / 16;

interface MatchLayout {
  size: keyof typeof CONTROLS_HEIGHT;
  /** True on a short phone or with large text, where type and options shrink. */
  isCompact: boolean;
  artworkWidth: number;
  /** 0 when the screen has no room for artwork. */
  artworkHeight: number;
}

export function useMatchLayout(): MatchLayout {
  const {
    contentWidth,
    screenHeight,
    isTablet,
    isLargeText,
    fontScale,
    topPadding,
    bottomPadding,
  } = useScreenLayout();
  const usableHeight = screenHeight - topPadding - bottomPadding;
  const isCompact = usableHeight < MIN_REGULAR_HEIGHT || isLargeText;
  const fullSize = isTablet ? 'tablet' : 'regular';
  const size = isCompact ? 'compact' : fullSize;
  const freeHeight = usableHeight - CONTROLS_HEIGHT[size] * fontScale;
  const artworkWidth = contentWidth - 2 * spacing.gutter;
  return {
    size,
    isCompact,
    artworkWidth,
    artworkHeight:
      freeHeight < MIN_ARTWORK_HEIGHT
        ? 0
        : Math.min(freeHeight, artworkWidth * MAX_ARTWORK_HEIGHT_RATIO),
  };
}
