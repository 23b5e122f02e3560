import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {DetailHeader} from '@/components/layout/DetailHeader';
import type {ScreenProps} from '@/navigation/routeTypes';
import {radii, spacing} from '@/styles/tokens';
import {MatchSummaryPage} from './MatchSummaryPage';
import {ReviewList} from './review/ReviewList';

const SKELETON_CARD_COUNT = 3;

export function AnswerReviewScreen({
  route,
}: ScreenProps<'AnswerReview'>): ReactNode {
  const {t} = useTranslation('quiz');
  return (
    <MatchSummaryPage
      matchId={route.params.matchId}
      renderHeader={() => <DetailHeader heading={t('review.heading')} />}
      skeleton={Array.from({length: SKELETON_CARD_COUNT}, (_, index) => (
        <SkeletonBlock
          key={index}
          height={220}
          borderRadius={radii.card}
          style={styles.skeletonCard}
        />
      ))}>
      {summary => <ReviewList summary={summary} />}
    </MatchSummaryPage>
  );
}

const styles = StyleSheet.create({
  skeletonCard: {marginHorizontal: spacing.gutter, marginTop: 10},
});
