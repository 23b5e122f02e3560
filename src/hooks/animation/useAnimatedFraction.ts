import {useEffect} from 'react';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const FILL_DURATION_MS = 700;

/** Animates from 0, and then from its last value, to `fraction`. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(
      withTiming(clamp(fraction, 0, 1), {
        duration: FILL_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
