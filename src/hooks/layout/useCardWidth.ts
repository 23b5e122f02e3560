import {useScaledWidth, useScreenLayout} from './useScreenLayout';

const TABLET_SCALE = 1.25;

/** The width of a poster or another artwork card, which grows on a tablet and with the system text size. */
export function useCardWidth(phoneWidth: number): number {
  const {isTablet} = useScreenLayout();
  return useScaledWidth(isTablet ? phoneWidth * TABLET_SCALE : phoneWidth);
}
