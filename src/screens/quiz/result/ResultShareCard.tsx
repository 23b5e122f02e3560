import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {AppText, type AppTextProps} from '@/components/base/AppText';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import type {MatchSummary} from '@/services/quiz/quizTypes';
import {spacing} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';
import {AnswerMarks} from './AnswerMarks';
import {gradeMatch} from './gradeMatch';
import {ScoreRing} from './ScoreRing';

function CardText(props: AppTextProps): ReactNode {
  return <AppText allowFontScaling={false} align="center" {...props} />;
}

/** Shows no question, title or answer, because everyone plays the same daily quiz. */
export function ResultShareCard({summary}: {summary: MatchSummary}): ReactNode {
  const {t} = useTranslation('quiz');
  const {formatDate} = useFormatters();
  const {correctCount, questionCount, score} = summary;
  const streakDays = summary.progressChange?.streakDays ?? 0;
  const fraction = useSharedValue(correctCount / questionCount);

  return (
    <View style={styles.card}>
      <View>
        <CardText variant="overline">
          {formatDate(summary.date, {
            day: 'numeric',
            month: 'long',
            year: 'numeric',
          })}
        </CardText>
        <CardText variant="headline">{t(`mode.${summary.mode}`)}</CardText>
      </View>
      <ScoreRing
        fraction={fraction}
        correctCount={correctCount}
        questionCount={questionCount}
        size={210}
      />
      <CardText variant="display">
        {t(`result.headline.${gradeMatch(summary)}`)}
      </CardText>
      <AnswerMarks summary={summary} />
      <View>
        <CardText variant="subtitle">
          {joinDetails([
            score > 0 && t('match.points', {points: score}),
            streakDays > 0 &&
              t('streak.label', {days: t('streak.days', {count: streakDays})}),
          ])}
        </CardText>
        <CardText variant="subtitle" color="accent">
          {t('result.shareChallenge')}
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
    padding: spacing.lg,
    paddingBottom: 80,
  },
});
