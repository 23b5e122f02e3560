import {GamepadIcon} from '@solar-icons/react-native/bold/gamepad';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LinkCard} from '@/components/base/LinkCard';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {MIN_QUESTION_COUNT} from '@/services/quiz/questionCountLimits';
import {useColors} from '@/styles/theme';
import type {TitleProps} from '../TitleProps';

export function QuizLink({title: {id, questionCount}}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const colors = useColors();
  const navigation = useStackNavigation();
  const isPlayable = questionCount >= MIN_QUESTION_COUNT;
  return (
    <LinkCard
      leading={
        <GamepadIcon
          size={26}
          color={isPlayable ? colors.accent : colors.secondaryText}
        />
      }
      heading={t('quiz.heading')}
      caption={
        isPlayable
          ? t('quiz.questionCount', {questionCount})
          : t('quiz.notEnoughQuestions')
      }
      trailing={isPlayable ? undefined : false}
      disabled={!isPlayable}
      onPress={() => navigation.push('QuizBuilder', {titleId: id})}
      style={styles.card}
    />
  );
}

// A disabled card is not dimmed, because its caption gives the reason.
const styles = StyleSheet.create({card: {opacity: 1}});
