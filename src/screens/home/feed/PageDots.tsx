import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {Gradient} from '@/components/base/Gradient';
import {Touchable} from '@/components/base/Touchable';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles} from '@/styles/theme';
import {gradients, radii, sizes, spacing} from '@/styles/tokens';

const DOT_SIZE = 6;
const CURRENT_DOT_WIDTH = 30;

interface PageDotsProps {
  slideCount: number;
  currentIndex: number;
  /** Fills the current dot, from 0 to 1. */
  playedFraction: SharedValue<number>;
  onNext(): void;
}

/** The dots are one button, the alternative to a swipe. */
export function PageDots({
  slideCount,
  currentIndex,
  playedFraction,
  onNext,
}: PageDotsProps): ReactNode {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: (playedFraction.get() - 1) * (CURRENT_DOT_WIDTH - DOT_SIZE)},
    ],
  }));
  if (slideCount === 1) {
    return <View style={styles.spacer} />;
  }
  return (
    <Touchable
      label={t('feed.next', {position: currentIndex + 1, slideCount})}
      onPress={onNext}
      style={styles.dots}>
      {Array.from({length: slideCount}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === currentIndex && styles.currentDot]}>
          {index === currentIndex && (
            <Animated.View style={[styles.fill, fillStyle]}>
              <Gradient
                colors={gradients.mark}
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          )}
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  spacer: {height: spacing.lg},
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: DOT_SIZE,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.secondaryText, 0.4),
    overflow: 'hidden',
  },
  currentDot: {width: CURRENT_DOT_WIDTH},
  fill: {flex: 1, borderRadius: radii.pill, overflow: 'hidden'},
}));
