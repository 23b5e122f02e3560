import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {DetailHeader} from '@/components/layout/DetailHeader';
import type {ScreenProps} from '@/navigation/routeTypes';
import {radii, spacing} from '@/styles/tokens';
import {MatchSummaryPage} from './MatchSummaryPage';
import {ResultView} from './result/ResultView';
import {useScoreRingSize} from './result/useScoreRingSize';

function ResultSkeleton(): ReactNode {
  const ringSize = useScoreRingSize();
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock
        width={ringSize}
        height={ringSize}
        borderRadius={radii.pill}
      />
      <SkeletonBlock width="60%" height={34} />
      <SkeletonBlock width="80%" height={22} />
      <SkeletonBlock width="100%" height={72} borderRadius={radii.card} />
      <SkeletonBlock width="100%" height={76} borderRadius={radii.card} />
    </View>
  );
}

export function ResultScreen({route}: ScreenProps<'Result'>): ReactNode {
  const {t} = useTranslation('quiz');
  return (
    <MatchSummaryPage
      matchId={route.params.matchId}
      renderHeader={summary => (
        <DetailHeader heading={summary && t(`mode.${summary.mode}`)} />
      )}
      skeleton={<ResultSkeleton />}>
      {summary => <ResultView summary={summary} />}
    </MatchSummaryPage>
  );
}

const styles = StyleSheet.create({
  skeleton: {alignItems: 'center', gap: 12, paddingHorizontal: spacing.gutter},
});
