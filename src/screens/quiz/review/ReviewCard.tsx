import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {cardColumnStyles} from '@/components/layout/CardColumns';
import type {ReviewedAnswer} from '@/services/api/generated/api';
import {sizes, spacing} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';
import {ReportButton} from '../ReportButton';
import {splitPrompt} from '../splitPrompt';
import {VerdictIcon} from '../VerdictIcon';
import {ReviewedTitle} from './ReviewedTitle';

function AnswerLine({
  text,
  isCorrect,
}: {
  text: string | undefined;
  isCorrect: boolean;
}): ReactNode {
  const {t} = useTranslation('quiz');
  return (
    <View
      accessible
      role="img"
      aria-label={t(isCorrect ? 'match.option.correct' : 'match.option.wrong', {
        text,
      })}
      style={styles.line}>
      <VerdictIcon isCorrect={isCorrect} size={20} />
      <AppText
        variant="bodyStrong"
        color={isCorrect ? 'success' : 'error'}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

interface ReviewCardProps {
  answer: ReviewedAnswer;
  onReport(): void;
}

export function ReviewCard({answer, onReport}: ReviewCardProps): ReactNode {
  const {t} = useTranslation('quiz');
  const {options, optionIndex} = answer;
  const {heading, clue} = splitPrompt(answer);
  return (
    <Card style={[cardColumnStyles.card, styles.card]}>
      <View style={styles.heading}>
        <AppText
          variant="overline"
          color="secondaryText"
          style={styles.overline}>
          {joinDetails([
            t('review.questionNumber', {
              questionNumber: answer.questionIndex + 1,
            }),
            answer.category,
          ])}
        </AppText>
        <ReportButton onPress={onReport} />
      </View>
      <AppText variant="subtitle">{heading}</AppText>
      {clue !== null && <AppText>{clue}</AppText>}
      {!answer.isCorrect && (
        <AnswerLine
          text={
            optionIndex === null
              ? t('match.verdict.timeout')
              : options[optionIndex]
          }
          isCorrect={false}
        />
      )}
      <AnswerLine text={options[answer.correctIndex]} isCorrect />
      <AppText
        variant="caption"
        color="secondaryText"
        style={styles.explanation}>
        {answer.explanation}
      </AppText>
      <ReviewedTitle
        title={answer.title}
        streamingServices={answer.streamingServices}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, paddingTop: 0, paddingBottom: 12},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -12,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
  overline: {flex: 1, paddingVertical: 12},
  explanation: {flexGrow: 1},
});
