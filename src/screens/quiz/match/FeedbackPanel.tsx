import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ScrollView, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {MatchSession, RevealedAnswer} from '@/services/quiz/quizTypes';
import {createThemedStyles} from '@/styles/theme';
import {fonts, radii, sizes, spacing} from '@/styles/tokens';
import {playErrorHaptic, playSuccessHaptic} from '@/utils/haptics';
import {joinDetails} from '@/utils/joinDetails';
import {ReportButton} from '../ReportButton';

const MIN_ANNOUNCED_RUN_LENGTH = 3;
const ENTER_DURATION_MS = 180;

interface FeedbackPanelProps {
  session: MatchSession;
  outcome: RevealedAnswer;
  onReport(): void;
}

export function FeedbackPanel({
  session,
  outcome,
  onReport,
}: FeedbackPanelProps): ReactNode {
  const {t} = useTranslation(['quiz', 'common']);
  const styles = useStyles();
  const {isTablet, bottomPadding} = useScreenLayout();
  const {isCorrect, explanation, points, xpGained} = outcome;
  const {answerResults, questionCount} = session;
  const position = session.rankingStrip?.currentUser?.position;

  function getVerdict(): string {
    if (!isCorrect) {
      return t(
        outcome.optionIndex === null
          ? 'match.verdict.timeout'
          : 'match.verdict.wrong',
      );
    }
    const runLength =
      answerResults.length - 1 - answerResults.lastIndexOf(false);
    return runLength < MIN_ANNOUNCED_RUN_LENGTH
      ? t('match.verdict.correct')
      : t('match.verdict.run', {runLength});
  }

  const verdict = getVerdict();
  const reward =
    points > 0
      ? [
          t('match.pointsGained', {points}),
          position && t('position', {position}),
        ]
      : [xpGained > 0 && t('common:xpGained', {xp: xpGained})];

  useEffect(() => {
    const playHaptic = isCorrect ? playSuccessHaptic : playErrorHaptic;
    playHaptic();
    AccessibilityInfo.announceForAccessibility(`${verdict} ${explanation}`);
  }, [isCorrect, verdict, explanation]);

  return (
    <Animated.View
      entering={FadeInDown.duration(ENTER_DURATION_MS)}
      style={[
        styles.panel,
        isTablet && styles.tabletPanel,
        {paddingBottom: bottomPadding},
      ]}>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.heading}>
          <View style={styles.headingTexts}>
            <AppText
              variant="section"
              color={isCorrect ? 'success' : 'error'}
              style={styles.verdict}>
              {verdict}
            </AppText>
            <AppText variant="captionStrong">{joinDetails(reward)}</AppText>
          </View>
          <ReportButton onPress={onReport} />
        </View>
        <AppText variant={isTablet ? 'body' : 'caption'} color="secondaryText">
          {explanation}
        </AppText>
      </ScrollView>
      <Button
        label={t(
          answerResults.length === questionCount
            ? 'match.showResult'
            : 'match.next',
        )}
        isBusy={session.isAdvancing}
        onPress={() => session.advanceMatch()}
        style={isTablet && styles.tabletButton}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    maxHeight: '45%',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabletPanel: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  tabletButton: {alignSelf: 'center', minWidth: 200},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    marginBottom: -6,
  },
  headingTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: 6,
  },
  verdict: {fontFamily: fonts.extraBold},
}));
