import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {Gradient} from '@/components/base/Gradient';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenDailyQuiz} from '@/hooks/quiz/useOpenDailyQuiz';
import {useCurrentTimeMs, useDeviceDate} from '@/hooks/time/useCurrentTime';
import type {PlayHub, Progress} from '@/services/api/generated/api';
import {radii, sizes, spacing} from '@/styles/tokens';
import {PosterPair} from './PosterPair';
import {StreakStrip} from './StreakStrip';

const MINUTE_MS = 60_000;
/** Below this width, only a compact button fits beside the streak strip. */
const MIN_REGULAR_WIDTH = 360;

interface DailyCardProps {
  hub: PlayHub | undefined;
  progress: Progress | undefined;
}

export function DailyCard({hub, progress}: DailyCardProps): ReactNode {
  const {t} = useTranslation('quiz');
  const {formatDate, formatRuntime} = useFormatters();
  const {contentWidth, isTablet, isLargeText} = useScreenLayout();
  const isStacked = isLargeText && !isTablet;
  const deviceDate = useDeviceDate();
  const currentTimeMs = useCurrentTimeMs(MINUTE_MS);
  const remainingMs = hub
    ? Date.parse(hub.dailyQuiz.endsAt) - currentTimeMs
    : 0;
  // A cached quiz from an earlier date says nothing about today's.
  const dailyQuiz = remainingMs > 0 ? hub?.dailyQuiz : undefined;
  const date = dailyQuiz?.date ?? deviceDate;
  const {isOpening, openDailyQuiz} = useOpenDailyQuiz(dailyQuiz);

  function getCaption(): string {
    switch (dailyQuiz?.state) {
      case 'finished':
        return t('daily.caption.finished', {
          correctCount: dailyQuiz.correctCount,
          questionCount: dailyQuiz.questionCount,
          duration: formatRuntime(Math.ceil(remainingMs / MINUTE_MS)),
        });
      case 'paused':
        return t('daily.caption.paused', {
          questionNumber: dailyQuiz.answeredCount + 1,
          questionCount: dailyQuiz.questionCount,
        });
      default:
        return t(
          progress?.isStreakAtRisk
            ? 'daily.caption.atRisk'
            : 'daily.caption.unplayed',
        );
    }
  }

  return (
    <View style={[styles.card, isTablet && styles.tabletCard]}>
      <Gradient direction="diagonal" style={StyleSheet.absoluteFill} />
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="overline" color="onColor">
            {formatDate(date, {weekday: 'long', day: 'numeric', month: 'long'})}
          </AppText>
          <AppText
            role="heading"
            variant="display"
            color="onColor"
            style={isTablet ? styles.tabletHeading : styles.heading}>
            {t('mode.daily')}
          </AppText>
          <AppText variant={isTablet ? 'article' : 'body'} color="onColor">
            {getCaption()}
          </AppText>
        </View>
        {!isStacked && <PosterPair titles={hub?.posterTitles ?? []} />}
      </View>
      <View style={styles.footer}>
        <StreakStrip
          endDate={date}
          streakDates={progress?.recentStreakDates ?? []}
        />
        <Button
          label={t(`daily.action.${dailyQuiz?.state ?? 'unplayed'}`)}
          variant="white"
          isCompact={contentWidth < MIN_REGULAR_WIDTH}
          isBusy={isOpening}
          onPress={openDailyQuiz}
          style={[
            styles.button,
            isTablet && styles.tabletButton,
            isStacked && styles.stackedButton,
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, padding: 18, borderRadius: radii.sheet, overflow: 'hidden'},
  tabletCard: {gap: spacing.xl, padding: spacing.xl},
  summary: {flexDirection: 'row', gap: spacing.xs},
  texts: {flex: 1},
  heading: {fontSize: 27},
  tabletHeading: {fontSize: 48, lineHeight: 62},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  button: {minHeight: sizes.touchTarget},
  stackedButton: {width: '100%'},
  tabletButton: {minWidth: 172, minHeight: sizes.button},
});
