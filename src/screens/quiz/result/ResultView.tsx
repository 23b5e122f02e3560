import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {AppText} from '@/components/base/AppText';
import {Glow} from '@/components/base/Glow';
import {useAnimatedFraction} from '@/hooks/animation/useAnimatedFraction';
import {useCountUp} from '@/hooks/animation/useCountUp';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {MatchSummary} from '@/services/quiz/quizTypes';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {playSuccessHaptic} from '@/utils/haptics';
import {FooterFade} from '../FooterFade';
import {useMatchLayout} from '../match/useMatchLayout';
import {AnswerMarks} from './AnswerMarks';
import {Confetti} from './Confetti';
import {gradeMatch} from './gradeMatch';
import {LevelCard} from './LevelCard';
import {MatchTitles} from './MatchTitles';
import {ResultActions} from './ResultActions';
import {ResultStats} from './ResultStats';
import {ScoreRing} from './ScoreRing';
import {UnlockedTrophyCard} from './UnlockedTrophyCard';
import {UploadNotice} from './UploadNotice';
import {useScoreRingSize} from './useScoreRingSize';

const CARDS_DELAY_MS = 200;

function AnimatedScoreRing({
  summary,
  size,
}: {
  summary: MatchSummary;
  size: number;
}): ReactNode {
  const {t} = useTranslation('quiz');
  const {correctCount, questionCount} = summary;
  const fraction = useAnimatedFraction(correctCount / questionCount);
  const displayedCount = useCountUp(correctCount);
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.scoreLabel', {correctCount, questionCount})}>
      <ScoreRing
        fraction={fraction}
        correctCount={displayedCount}
        questionCount={questionCount}
        size={size}
      />
    </View>
  );
}

export function ResultView({summary}: {summary: MatchSummary}): ReactNode {
  const {t} = useTranslation('quiz');
  const colors = useColors();
  const {size, isCompact} = useMatchLayout();
  const {isLargeText} = useScreenLayout();
  const {progressChange, unlockedTrophies} = summary;
  const grade = gradeMatch(summary);
  const ringSize = useScoreRingSize();
  const isLevelUp =
    progressChange !== null &&
    progressChange.levelAfter.level > progressChange.levelBefore.level;
  const hasConfetti = isLevelUp || grade === 'perfect' || grade === 'great';

  useEffect(() => {
    if (hasConfetti) {
      playSuccessHaptic();
    }
  }, [hasConfetti]);

  return (
    <>
      <Glow color={colors.violet} style={styles.glow} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          size === 'tablet' && styles.tabletContent,
        ]}>
        <View style={[styles.score, size === 'tablet' && styles.tabletScore]}>
          {hasConfetti && <Confetti ringSize={ringSize} />}
          <AnimatedScoreRing summary={summary} size={ringSize} />
          <AppText
            role="heading"
            variant={isCompact ? 'headline' : 'display'}
            align="center">
            {t(`result.headline.${grade}`)}
          </AppText>
          <AnswerMarks summary={summary} />
        </View>
        <Animated.View
          entering={FadeInDown.delay(CARDS_DELAY_MS)}
          style={styles.cards}>
          <ResultStats summary={summary} />
          {progressChange && (
            <LevelCard
              progress={progressChange.levelAfter}
              isLevelUp={isLevelUp}
            />
          )}
          {unlockedTrophies.map(trophy => (
            <UnlockedTrophyCard key={trophy.id} trophy={trophy} />
          ))}
        </Animated.View>
        <UploadNotice matchId={summary.id} />
        <MatchTitles review={summary.review} />
        {isLargeText && (
          <View style={styles.scrollingActions}>
            <ResultActions summary={summary} />
          </View>
        )}
      </ScrollView>
      {!isLargeText && (
        <>
          <FooterFade />
          <ResultActions summary={summary} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  glow: {top: -60, left: '-20%', width: '140%', height: 500, zIndex: -1},
  content: {paddingBottom: spacing.md},
  tabletContent: {flexGrow: 1, justifyContent: 'center'},
  score: {
    alignItems: 'center',
    gap: 10,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  tabletScore: {gap: spacing.md, marginBottom: spacing.md},
  scrollingActions: {marginTop: spacing.lg},
  cards: {gap: 10, marginTop: 18, paddingHorizontal: spacing.gutter},
});
