import {useEffect, useEffectEvent} from 'react';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {getSlidePosition, getSnapPosition} from './slidePosition';

export const PAN_THRESHOLD = 12;
const SLIDESHOW_INTERVAL_MS = 8000;
const SNAP_TIMING = {duration: 400, easing: Easing.bezier(0.25, 1, 0.5, 1)};

interface SlidePagerOptions {
  slideCount: number;
  currentIndex: number;
  isSlideshow: boolean;
  onSelect(index: number): void;
}

/** Animates `position` to `currentIndex`, and selects an adjacent slide after a swipe or on the slideshow's timer. */
export function useSlidePager({
  slideCount,
  currentIndex,
  isSlideshow,
  onSelect,
}: SlidePagerOptions): {position: SharedValue<number>; panGesture: PanGesture} {
  const {contentWidth} = useScreenLayout();
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(currentIndex);
  const dragStartPosition = useSharedValue(currentIndex);

  useEffect(() => {
    const target = getSlidePosition(currentIndex, position.get(), slideCount);
    position.set(withTiming(target, SNAP_TIMING));
  }, [position, currentIndex, slideCount]);

  const advanceSlideshow = useEffectEvent(() => {
    const isIdle = Number.isInteger(position.get());
    if (isIdle) {
      onSelect((currentIndex + 1) % slideCount);
    }
  });

  useEffect(() => {
    if (isSlideshow && !isMotionReduced) {
      const timer = setInterval(
        () => advanceSlideshow(),
        SLIDESHOW_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isSlideshow, isMotionReduced, currentIndex]);

  const panGesture = usePanGesture({
    testID: 'slide-pan',
    enabled: slideCount > 1,
    activeOffsetX: [-PAN_THRESHOLD, PAN_THRESHOLD],
    // Leaves vertical drags to the page.
    failOffsetY: [-PAN_THRESHOLD, PAN_THRESHOLD],
    onActivate: () => {
      'worklet';
      cancelAnimation(position);
      dragStartPosition.set(position.get());
    },
    onUpdate: ({translationX}) => {
      'worklet';
      position.set(
        dragStartPosition.get() - clamp(translationX / contentWidth, -1, 1),
      );
    },
    onDeactivate: ({velocityX}) => {
      'worklet';
      const target = getSnapPosition(
        dragStartPosition.get(),
        position.get(),
        -velocityX / contentWidth,
      );
      const targetIndex = ((target % slideCount) + slideCount) % slideCount;
      position.set(withTiming(target, SNAP_TIMING));
      scheduleOnRN(onSelect, targetIndex);
    },
  });

  return {position, panGesture};
}
