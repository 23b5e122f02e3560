import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {LANDSCAPE_ASPECT_RATIO, radii, spacing} from '@/styles/tokens';

/** Keeps the name and the actions in view on a tablet in landscape. */
const MAX_SCREEN_HEIGHT_FRACTION = 0.45;

interface BackdropLayout {
  width: number;
  height: number;
  marginTop: number;
  marginHorizontal: number;
  borderRadius: number;
}

/** The backdrop extends `spacing.sm` beyond the floating header's buttons. */
export function useBackdropLayout(): BackdropLayout {
  const {contentWidth, screenHeight, topPadding} = useScreenLayout();
  const width = contentWidth - 2 * spacing.sm;
  return {
    width,
    height: Math.round(
      Math.min(
        width / LANDSCAPE_ASPECT_RATIO,
        screenHeight * MAX_SCREEN_HEIGHT_FRACTION,
      ),
    ),
    marginTop: topPadding - spacing.sm,
    marginHorizontal: spacing.sm,
    borderRadius: radii.sheet,
  };
}
