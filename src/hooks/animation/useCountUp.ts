import {useEffect, useState} from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const COUNT_DURATION_MS = 700;

/** Counts from `startValue`, and then from its last value, to the integer `value`. Call it in a small component. */
export function useCountUp(value: number, startValue = 0): number {
  const animatedValue = useSharedValue(startValue);
  const [displayedValue, setDisplayedValue] = useState(startValue);

  useEffect(() => {
    animatedValue.set(
      withTiming(value, {
        duration: COUNT_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [animatedValue, value]);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setDisplayedValue, current);
      }
    },
  );

  return useReducedMotion() ? value : displayedValue;
}
