import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '@/components/base/AppText';
import {Card, TouchableCard} from '@/components/base/Card';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';
import {VerdictIcon} from '../VerdictIcon';
import {useMatchLayout} from './useMatchLayout';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];
const REVEAL_DURATION_MS = 420;
const PULSE_SCALE_GAIN = 0.035;
const SHAKE_DISTANCE = 7;
const SHAKE_COUNT = 3;
const TEXT_VARIANTS = {
  compact: 'bodyStrong',
  regular: 'subtitle',
  tablet: 'section',
} as const;

export type OptionState =
  'open' | 'selected' | 'correct' | 'wrong' | 'inactive';

interface AnswerOptionProps {
  index: number;
  text: string;
  state: OptionState;
  onPress(): void;
}

/** Once revealed, the correct option pulses and a wrong choice shakes. */
export function AnswerOption({
  index,
  text,
  state,
  onPress,
}: AnswerOptionProps): ReactNode {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const colors = useColors();
  const {size} = useMatchLayout();
  const isRevealed = state === 'correct' || state === 'wrong';
  const revealFraction = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => {
    const angle = revealFraction.get() * Math.PI;
    return {
      transform: [
        {
          scale:
            state === 'correct' ? 1 + PULSE_SCALE_GAIN * Math.sin(angle) : 1,
        },
        {
          translateX:
            state === 'wrong'
              ? SHAKE_DISTANCE * Math.sin(2 * SHAKE_COUNT * angle)
              : 0,
        },
      ],
    };
  });

  useEffect(() => {
    if (isRevealed) {
      revealFraction.set(withTiming(1, {duration: REVEAL_DURATION_MS}));
    }
  }, [isRevealed, revealFraction]);

  const label = `${OPTION_LETTERS[index]}: ${text}`;
  const style = [styles.option, styles[`${size}Option`]];
  const content = (
    <>
      <View style={styles.letter}>
        <AppText
          variant="captionStrong"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}>
          {OPTION_LETTERS[index]}
        </AppText>
      </View>
      <AppText
        variant={TEXT_VARIANTS[size]}
        color={state === 'inactive' ? 'secondaryText' : 'text'}
        style={styles.text}>
        {text}
      </AppText>
    </>
  );

  return (
    <Animated.View style={[size === 'tablet' && styles.gridCell, revealStyle]}>
      {state === 'open' ? (
        <TouchableCard label={label} onPress={onPress} style={style}>
          {content}
        </TouchableCard>
      ) : (
        <Card
          accessible
          role="button"
          aria-disabled
          aria-label={isRevealed ? t(`match.option.${state}`, {text}) : label}
          style={[style, styles[state]]}>
          {content}
          {state === 'selected' && (
            <ActivityIndicator aria-hidden color={colors.accent} />
          )}
          {isRevealed && (
            <VerdictIcon isCorrect={state === 'correct'} size={24} />
          )}
        </Card>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.xs,
  },
  regularOption: {minHeight: 56, paddingHorizontal: 14},
  compactOption: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: 16,
  },
  tabletOption: {flexGrow: 1, minHeight: 140, paddingHorizontal: spacing.lg},
  gridCell: {flexGrow: 1, flexBasis: '40%'},
  selected: {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.14),
  },
  correct: {
    borderColor: colors.success,
    backgroundColor: applyOpacity(colors.green, 0.2),
  },
  wrong: {
    borderColor: colors.error,
    backgroundColor: applyOpacity(colors.pink, 0.18),
  },
  inactive: {},
  letter: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  text: {flex: 1},
}));
