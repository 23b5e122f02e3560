import {useRef, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeInRight} from 'react-native-reanimated';
import {AppText} from '@/components/base/AppText';
import type {MatchSession} from '@/services/quiz/quizTypes';
import {spacing, type TextVariant} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';
import {splitPrompt, type PromptParts} from '../splitPrompt';
import {AnswerOption, type OptionState} from './AnswerOption';
import {ClueCard} from './ClueCard';
import {QuestionArtwork} from './QuestionArtwork';
import {useMatchLayout} from './useMatchLayout';

const DIFFICULTY_KEYS = ['easy', 'medium', 'hard'] as const;
const MAX_SHORT_PROMPT_LENGTH = 72;
const PROMPT_VARIANTS = {
  compact: {short: 'section', long: 'subtitle'},
  regular: {short: 'headline', long: 'section'},
  tablet: {short: 'display', long: 'headline'},
} as const;

function getPromptVariant(
  {heading, clue}: PromptParts,
  size: keyof typeof PROMPT_VARIANTS,
): TextVariant {
  const isShort = clue === null && heading.length <= MAX_SHORT_PROMPT_LENGTH;
  return PROMPT_VARIANTS[size][isShort ? 'short' : 'long'];
}

function getOptionState(
  {answer, outcome}: MatchSession,
  optionIndex: number,
): OptionState {
  if (answer === null) {
    return 'open';
  }
  if (outcome === null) {
    return optionIndex === answer.optionIndex ? 'selected' : 'inactive';
  }
  if (optionIndex === outcome.correctIndex) {
    return 'correct';
  }
  return optionIndex === outcome.optionIndex ? 'wrong' : 'inactive';
}

export function QuestionView({session}: {session: MatchSession}): ReactNode {
  const {t} = useTranslation('quiz');
  const {size, isCompact} = useMatchLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const {question, outcome} = session;
  const {heading, clue} = splitPrompt(question);
  const imagePath = question.imagePath ?? outcome?.title.backdropPath ?? null;
  const difficultyKey = DIFFICULTY_KEYS[question.difficulty - 1];

  // The feedback panel shrinks this view, and must not cover the options.
  function revealOptions(): void {
    if (outcome) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      onLayout={revealOptions}>
      <Animated.View
        entering={FadeInRight}
        style={[
          styles.content,
          isCompact && styles.compactContent,
          size === 'tablet' && styles.tabletContent,
        ]}>
        {clue === null ? (
          <QuestionArtwork category={question.category} imagePath={imagePath} />
        ) : (
          <ClueCard clue={clue} imagePath={imagePath} />
        )}
        <View style={styles.prompt}>
          <AppText variant="overline" color="secondaryText">
            {joinDetails([
              question.category,
              difficultyKey && t(`difficulty.${difficultyKey}`),
              question.isRepeat && t('match.repeat'),
            ])}
          </AppText>
          <AppText
            role="heading"
            variant={getPromptVariant({heading, clue}, size)}>
            {heading}
          </AppText>
        </View>
        <View style={styles[`${size}Options`]}>
          {question.options.map((text, optionIndex) => (
            <AnswerOption
              key={optionIndex}
              index={optionIndex}
              text={text}
              state={getOptionState(session, optionIndex)}

              onPress={() => session.submitAnswer(optionIndex)}
            />
          ))}
        </View>
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 14, paddingHorizontal: spacing.gutter, paddingVertical: 12},
  compactContent: {gap: spacing.sm, paddingVertical: 6},
  tabletContent: {gap: spacing.lg, paddingVertical: spacing.md},
  prompt: {gap: 2},
  regularOptions: {gap: 9},
  compactOptions: {gap: 6},
  tabletOptions: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
});
