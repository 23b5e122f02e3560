import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useColors} from '@/styles/theme';
import {radii} from '@/styles/tokens';

const PULSE_DURATION_MS = 800;

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({
  height,
  width,
  borderRadius = radii.poster,
  style,
}: SkeletonBlockProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        {height, width, borderRadius, backgroundColor: colors.skeleton},
        style,
      ]}
    />
  );
}

/** Pulses the `SkeletonBlock`s inside it and announces that content is loading. */
export function Skeleton({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={{opacity}}>
      {children}
    </Animated.View>
  );
}
