import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {Gradient} from '@/components/base/Gradient';
import {ProgressBar} from '@/components/base/ProgressBar';
import {useLevelCompletion} from '@/hooks/progress/useLevelCompletion';
import type {LevelProgress} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';

const BADGE_DELAY_MS = 600;

interface LevelCardProps {
  progress: LevelProgress;
  isLevelUp: boolean;
}

export function LevelCard({progress, isLevelUp}: LevelCardProps): ReactNode {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const {level, rankName} = progress;
  const {fraction, caption} = useLevelCompletion(progress);
  const overline = isLevelUp ? t('result.levelUp') : caption;
  return (
    <Card
      accessible
      role="img"
      aria-label={`${overline}: ${t('level.label', {level, rankName})}`}
      style={[styles.card, isLevelUp && styles.levelUpCard]}>
      <Animated.View
        entering={
          isLevelUp ? ZoomIn.delay(BADGE_DELAY_MS).springify() : undefined
        }
        style={styles.badge}>
        <Gradient style={StyleSheet.absoluteFill} />
        <AppText variant="headline" color="onColor" allowFontScaling={false}>
          {level}
        </AppText>
      </Animated.View>
      <View style={styles.details}>
        <AppText
          variant="overline"
          color={isLevelUp ? 'accent' : 'secondaryText'}>
          {overline}
        </AppText>
        <AppText variant="section" style={styles.rankName}>
          {rankName}
        </AppText>
        <ProgressBar fraction={fraction} height={6} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
  },
  levelUpCard: {borderColor: colors.accent},
  badge: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  details: {flex: 1},
  rankName: {marginBottom: spacing.xs},
}));
