import {CloseIcon} from '@solar-icons/react-native/linear/close';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {IconButton} from '@/components/base/IconButton';
import {useCountUp} from '@/hooks/animation/useCountUp';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {MatchSession} from '@/services/quiz/quizTypes';
import {MAX_BAR_FONT_SCALE, spacing} from '@/styles/tokens';
import {Countdown} from './Countdown';
import {MatchProgress} from './MatchProgress';

function Score({
  session: {isRanked, score, answerResults},
}: {
  session: MatchSession;
}): ReactNode {
  const {t} = useTranslation('quiz');
  const points = useCountUp(score, score);
  return (
    <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {isRanked
        ? t('match.points', {points})
        : t('match.correctCount', {
            count: answerResults.filter(Boolean).length,
          })}
    </AppText>
  );
}

interface MatchHeaderProps {
  session: MatchSession;
  onQuit(): void;
}

export function MatchHeader({session, onQuit}: MatchHeaderProps): ReactNode {
  const {t} = useTranslation('quiz');
  const {topPadding} = useScreenLayout();
  const {question, questionCount, timer} = session;

  return (
    <View style={[styles.header, {paddingTop: topPadding}]}>
      <IconButton icon={CloseIcon} label={t('match.leave')} onPress={onQuit} />
      <View style={styles.progress}>
        <View style={styles.texts}>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('match.position', {
              questionNumber: question.index + 1,
              questionCount,
            })}
          </AppText>
          <Score session={session} />
        </View>
        <MatchProgress
          answerResults={session.answerResults}
          questionIndex={question.index}
          questionCount={questionCount}
        />
      </View>
      {timer && (
        <Countdown
          key={question.index}
          timer={timer}
          isRunning={session.answer === null}
          onExpire={() => session.submitAnswer(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  progress: {flex: 1, gap: 5},
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
