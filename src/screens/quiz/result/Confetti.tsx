import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {useColors} from '@/styles/theme';

const PIECE_COUNT = 32;
const BURST_DURATION_MS = 1500;
const SPREAD_WIDTH = 85;
const RING_CLEARANCE = 16;
const ARC_HEIGHT = 24;
/** Multiples of these, modulo 1, cover a square evenly with no visible pattern (the R2 sequence). */
const SCATTER_STEPS = {x: 0.7549, y: 0.5698};

interface PieceProps {
  index: number;
  ringSize: number;
  burstFraction: SharedValue<number>;
}

function ConfettiPiece({
  index,
  ringSize,
  burstFraction,
}: PieceProps): ReactNode {
  const {violet, pink, gold, blue, green} = useColors();
  const palette = [violet, pink, gold, blue, green];
  const direction = index < PIECE_COUNT / 2 ? -1 : 1;
  const endX =
    direction *
    (ringSize / 2 +
      RING_CLEARANCE +
      ((index * SCATTER_STEPS.x) % 1) * SPREAD_WIDTH);
  const endY =
    (((index * SCATTER_STEPS.y) % 1) - 0.5) * (ringSize - RING_CLEARANCE);
  const endDegrees = direction * (360 + index * 47);
  const burstStyle = useAnimatedStyle(() => {
    const fraction = burstFraction.get();
    return {
      opacity: Math.min(1, fraction * 3),
      transform: [
        {translateX: endX * fraction},
        {
          translateY:
            endY * fraction - ARC_HEIGHT * Math.sin(Math.PI * fraction),
        },
        {rotate: `${endDegrees * fraction}deg`},
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.piece,
        {backgroundColor: palette[index % palette.length]},
        burstStyle,
      ]}
    />
  );
}

/** Bursts from the center of the score ring and comes to rest on both sides of it. */
export function Confetti({ringSize}: {ringSize: number}): ReactNode {
  const burstFraction = useSharedValue(0);

  useEffect(() => {
    burstFraction.set(
      withTiming(1, {
        duration: BURST_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [burstFraction]);

  return (
    <View aria-hidden style={[styles.area, {height: ringSize}]}>
      {Array.from({length: PIECE_COUNT}, (_, index) => (
        <ConfettiPiece
          key={index}
          index={index}
          ringSize={ringSize}
          burstFraction={burstFraction}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 4,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: {position: 'absolute', width: 6, height: 11, borderRadius: 2},
});
