import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CardColumnsSkeleton} from '@/components/layout/CardColumns';
import {DetailHeader} from '@/components/layout/DetailHeader';
import type {ScreenProps} from '@/navigation/routeTypes';
import {MatchSummaryPage} from './MatchSummaryPage';
import {ReviewList} from './review/ReviewList';

const SKELETON_CARD_HEIGHT = 250;

export function AnswerReviewScreen({
  route,
}: ScreenProps<'AnswerReview'>): ReactNode {
  const {t} = useTranslation('quiz');
  return (
    <MatchSummaryPage
      matchId={route.params.matchId}
      renderHeader={() => <DetailHeader heading={t('review.heading')} />}
      skeleton={<CardColumnsSkeleton cardHeight={SKELETON_CARD_HEIGHT} />}>
      {summary => <ReviewList summary={summary} />}
    </MatchSummaryPage>
  );
}
