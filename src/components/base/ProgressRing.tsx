import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import {useColors} from '@/styles/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1; see `useAnimatedFraction`. */
  fraction: SharedValue<number>;
  size: number;
  strokeWidth: number;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View style={styles.startAtTop}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.pink} />
              <Stop offset={1} stopColor={colors.violet} />
            </LinearGradient>
          </Defs>
          <Circle {...circle} stroke={colors.track} />
          <AnimatedCircle
            {...circle}
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  startAtTop: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
