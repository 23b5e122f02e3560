import {useScreenLayout} from '@/hooks/layout/useScreenLayout';

const MIN_RING_SIZE = 124;
const RING_SCREEN_FRACTION = 0.194;

export function useScoreRingSize(): number {
  const {screenHeight} = useScreenLayout();
  return Math.max(
    MIN_RING_SIZE,
    Math.round(screenHeight * RING_SCREEN_FRACTION),
  );
}
