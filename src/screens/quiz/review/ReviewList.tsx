import {GamepadIcon} from '@solar-icons/react-native/bold/gamepad';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '@/components/base/SegmentedControl';
import {EmptyState} from '@/components/feedback/EmptyState';
import {cardColumnStyles} from '@/components/layout/CardColumns';
import {VerticalList} from '@/components/layout/VerticalList';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import type {MatchSummary} from '@/services/quiz/quizTypes';
import {spacing} from '@/styles/tokens';
import {ReportSheet} from '../ReportSheet';
import {ReviewCard} from './ReviewCard';

const FILTERS = ['all', 'wrong'] as const;

export function ReviewList({
  summary: {id, review},
}: {
  summary: MatchSummary;
}): ReactNode {
  const {t} = useTranslation('quiz');
  const columnCount = useListColumnCount();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [reportedIndex, setReportedIndex] = useState<number | null>(null);
  const answersByFilter = {
    all: review,
    wrong: review.filter(answer => !answer.isCorrect),
  };

  return (
    <>
      {answersByFilter.wrong.length > 0 && (
        <View style={styles.filter}>
          <SegmentedControl
            options={FILTERS.map(value => ({
              value,
              label: `${t(`review.filter.${value}`)} (${answersByFilter[value].length})`,
            }))}
            selectedValue={filter}
            onSelect={value => setFilter(value)}
          />
        </View>
      )}
      <VerticalList
        key={filter}
        numColumns={columnCount}
        style={cardColumnStyles.container}
        data={answersByFilter[filter]}
        keyExtractor={answer => String(answer.questionIndex)}
        renderItem={({item: answer}) => (
          <ReviewCard
            answer={answer}
            onReport={() => setReportedIndex(answer.questionIndex)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={GamepadIcon} message={t('review.empty')} />
        }
      />
      <ReportSheet
        matchId={id}
        questionIndex={reportedIndex}
        onClose={() => setReportedIndex(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: 12,
  },
});
