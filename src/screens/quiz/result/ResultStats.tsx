import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {useCountUp} from '@/hooks/animation/useCountUp';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {MatchSummary} from '@/services/quiz/quizTypes';

const MIN_STAT_WIDTH = 70;

interface StatProps {
  value: number;
  prefix?: string;
  suffix?: string;
  caption: string;
}

function Stat({
  value,
  prefix = '',
  suffix = '',
  caption,
}: StatProps): ReactNode {
  const {formatNumber} = useFormatters();
  const {fontScale} = useScreenLayout();
  const displayedValue = useCountUp(value);
  return (
    <Card
      accessible
      role="img"
      aria-label={`${prefix}${formatNumber(value)}${suffix} ${caption}`}
      style={[styles.stat, {minWidth: MIN_STAT_WIDTH * fontScale}]}>
      <AppText variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {prefix + formatNumber(displayedValue) + suffix}
      </AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

export function ResultStats({summary}: {summary: MatchSummary}): ReactNode {
  const {t} = useTranslation('quiz');
  const {progressChange, correctCount, answerResults} = summary;
  return (
    <View style={styles.row}>
      {summary.isRanked ? (
        <Stat value={summary.score} caption={t('result.points')} />
      ) : (
        <Stat
          value={Math.round(
            (100 * correctCount) / Math.max(1, answerResults.length),
          )}
          suffix="%"
          caption={t('result.accuracy')}
        />
      )}
      <Stat
        value={summary.xpGained}
        prefix={summary.xpGained > 0 ? '+' : ''}
        caption="XP"
      />
      {progressChange && (
        <Stat
          value={progressChange.streakDays}
          caption={t('result.streakDays', {count: progressChange.streakDays})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  stat: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 11,
  },
});
