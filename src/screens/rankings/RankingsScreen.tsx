import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Glow} from '@/components/base/Glow';
import {SegmentedControl} from '@/components/base/SegmentedControl';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {
  RANKING_PERIODS,
  useRanking,
  type RankingPeriod,
} from '@/hooks/progress/useRanking';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {RankingList} from './RankingList';
import {RankingSkeleton} from './RankingSkeleton';

export function RankingsScreen(): ReactNode {
  const {t} = useTranslation('rankings');
  const colors = useColors();
  const [period, setPeriod] = useState<RankingPeriod>('weekly');
  const query = useRanking(period);
  return (
    <Screen background={<Glow color={colors.violet} style={styles.glow} />}>
      <DetailHeader heading={t('heading')} />
      <View style={styles.periods}>
        <SegmentedControl<RankingPeriod>
          options={RANKING_PERIODS.map(value => ({
            value,
            label: t(`period.${value}`),
          }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
      </View>
      <OutdatedTag query={query} />
      <QueryContent query={query} skeleton={<RankingSkeleton />}>
        {ranking => (
          <RankingList key={period} ranking={ranking} query={query} />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: {top: -40, left: '-40%', width: '180%', height: 640},
  periods: {marginHorizontal: spacing.gutter, marginVertical: spacing.xs},
});
