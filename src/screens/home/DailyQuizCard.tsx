import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {Card} from '@/components/base/Card';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useLocalProgress} from '@/hooks/progress/useLocalProgress';
import {useOpenDailyQuiz} from '@/hooks/quiz/useOpenDailyQuiz';
import {useCurrentTimeMs} from '@/hooks/time/useCurrentTime';
import type {DailyQuiz, Progress} from '@/services/api/generated/api';
import type {ColorName} from '@/styles/tokens';
import {toDeviceDate} from '@/utils/calendarDates';
import {DateTile} from './DateTile';
import type {HomeCardProps} from './HomeProps';

const EXPIRY_CHECK_INTERVAL_MS = 30_000;
const MIN_TEXT_WIDTH = 116;

/** A cached quiz that has ended stands for a new, unplayed one. */
function getCurrentQuiz(dailyQuiz: DailyQuiz, timeMs: number): DailyQuiz {
  return timeMs < Date.parse(dailyQuiz.endsAt)
    ? dailyQuiz
    : {...dailyQuiz, state: 'unplayed', date: toDeviceDate(new Date(timeMs))};
}

function getCaption(
  t: TFunction<'home'>,
  {state, questionCount, answeredCount, correctCount, score}: DailyQuiz,
  {streakDays, isStreakAtRisk}: Progress,
): {text: string; color: ColorName} {
  if (state === 'finished') {
    return {
      text: t('daily.finished', {correctCount, questionCount, count: score}),
      color: 'success',
    };
  }
  if (state === 'paused') {
    return {
      text: t('answeredCount', {answeredCount, questionCount}),
      color: 'secondaryText',
    };
  }
  return isStreakAtRisk
    ? {text: t('daily.atRisk', {count: streakDays}), color: 'warning'}
    : {
        text: t('daily.unplayed', {questionCount, count: streakDays}),
        color: 'secondaryText',
      };
}

export function DailyQuizCard({home, style}: HomeCardProps): ReactNode {
  const {t} = useTranslation('home');
  const {t: translateQuiz} = useTranslation('quiz');
  const progress = useLocalProgress(home.progress);
  const timeMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  const dailyQuiz = getCurrentQuiz(home.dailyQuiz, timeMs);
  const {isOpening, openDailyQuiz} = useOpenDailyQuiz(dailyQuiz);
  const {fontScale} = useScreenLayout();
  const caption = getCaption(t, dailyQuiz, progress);
  return (
    <Card style={[styles.card, style]}>
      <DateTile date={dailyQuiz.date} overline="month" isHighlighted />
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <AppText role="heading" variant="bodyStrong">
          {translateQuiz('mode.daily')}
        </AppText>
        <AppText variant="caption" color={caption.color}>
          {caption.text}
        </AppText>
      </View>
      <Button
        label={t(`daily.action.${dailyQuiz.state}`)}
        variant={dailyQuiz.state === 'finished' ? 'secondary' : 'neutral'}
        isCompact
        isBusy={isOpening}
        onPress={openDailyQuiz}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 12,
    padding: 14,
  },
  // The texts take a shared line's free space; a wrapped button fills its own line.
  texts: {flexGrow: 1000, gap: 2},
  button: {flexGrow: 1},
});
