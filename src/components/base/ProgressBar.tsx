import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useAnimatedFraction} from '@/hooks/animation/useAnimatedFraction';
import {createThemedStyles} from '@/styles/theme';
import {radii} from '@/styles/tokens';
import {Gradient} from './Gradient';

const DEFAULT_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  height?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  fraction,
  height = DEFAULT_HEIGHT,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${animatedFraction.get() * 100}%`,
  }));
  return (
    <View aria-hidden style={[styles.track, {height}]}>
      <Animated.View style={[styles.fill, widthStyle]}>
        <Gradient style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

/** For a recycled list row, where an animation would start from the previous item's value. */
export function StaticProgressBar({
  fraction,
  height = DEFAULT_HEIGHT,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, {height}]}>
      {fraction > 0 && (
        <Gradient style={[styles.fill, {width: `${fraction * 100}%`}]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: {height: '100%', borderRadius: radii.pill, overflow: 'hidden'},
}));
