import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {ProgressBar} from '@/components/base/ProgressBar';
import {ProgressRing} from '@/components/base/ProgressRing';
import {Skeleton, SkeletonBlock} from '@/components/feedback/Skeleton';
import {useAnimatedFraction} from '@/hooks/animation/useAnimatedFraction';
import {useLevelCompletion} from '@/hooks/progress/useLevelCompletion';
import type {LevelProgress} from '@/services/api/generated/api';
import {radii, spacing} from '@/styles/tokens';

const RING_SIZE = 60;

export function LevelSummary({progress}: {progress: LevelProgress}): ReactNode {
  const {t} = useTranslation('quiz');
  const {level, rankName} = progress;
  const {fraction, caption} = useLevelCompletion(progress);
  const animatedFraction = useAnimatedFraction(fraction);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('level.label', {level, rankName})}, ${caption}`}
      style={styles.row}>
      <ProgressRing
        fraction={animatedFraction}
        size={RING_SIZE}
        strokeWidth={5}>
        <AppText variant="headline" maxFontSizeMultiplier={1.3}>
          {level}
        </AppText>
      </ProgressRing>
      <View style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="section">{rankName}</AppText>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        </View>
        <ProgressBar fraction={fraction} />
      </View>
    </View>
  );
}

export function LevelSummarySkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.row}>
        <SkeletonBlock
          width={RING_SIZE}
          height={RING_SIZE}
          borderRadius={radii.pill}
        />
        <View style={styles.details}>
          <SkeletonBlock width="45%" height={20} />
          <SkeletonBlock height={8} />
        </View>
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: 6},
  details: {flex: 1, gap: spacing.sm},
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
