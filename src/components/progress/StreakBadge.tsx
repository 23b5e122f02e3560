import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import {FireIcon} from '@solar-icons/react-native/bold/fire';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '@/components/base/AppText';
import type {Progress} from '@/services/api/generated/api';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii} from '@/styles/tokens';

const PULSE_SCALE = 1.25;
const PULSE_COUNT = 3;

interface StreakBadgeProps {
  progress: Pick<Progress, 'streakDays' | 'isStreakAtRisk'>;
  /** Shows the number without its unit. */
  isCompact?: boolean;
}

/** The flame pill. It is unlit without a streak, and has a warning mark while the streak is at risk. */
export function StreakBadge({
  progress: {streakDays, isStreakAtRisk},
  isCompact,
}: StreakBadgeProps): ReactNode {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const colors = useColors();
  const days = t('streak.days', {count: streakDays});
  const scale = useSharedValue(1);
  const flameStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    if (streakDays > 0) {
      scale.set(
        withRepeat(
          withSequence(withTiming(PULSE_SCALE), withTiming(1)),
          PULSE_COUNT,
        ),
      );
    }
  }, [scale, streakDays]);

  return (
    <View
      accessible
      role="img"
      aria-label={t(isStreakAtRisk ? 'streak.atRiskLabel' : 'streak.label', {
        days,
      })}
      style={[styles.badge, isStreakAtRisk && styles.atRiskBadge]}>
      <Animated.View style={flameStyle}>
        <FireIcon
          size={20}
          color={streakDays > 0 ? colors.flame : colors.secondaryText}
        />
      </Animated.View>
      <AppText
        variant="bodyStrong"
        color={isStreakAtRisk ? 'warning' : 'text'}
        maxFontSizeMultiplier={1.3}>
        {isCompact ? streakDays : days}
      </AppText>
      {isStreakAtRisk && <DangerCircleIcon size={16} color={colors.warning} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  atRiskBadge: {borderColor: colors.warning},
}));
