import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkCard} from '@/components/base/LinkCard';
import {ProgressRing} from '@/components/base/ProgressRing';
import {useAnimatedFraction} from '@/hooks/useAnimatedFraction';
import {useActivePracticeMatch} from '@/hooks/usePracticeMatch';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import type {PlayHub, UnfinishedMatch} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {joinDetails} from '@/utils/joinDetails';
import {MODE_APPEARANCE} from '../modeAppearance';

interface ContinueCardProps {
  match: Pick<UnfinishedMatch, 'mode' | 'answeredCount' | 'questionCount'>;
  onPress(): void;
}

function ContinueCard({
  match: {mode, answeredCount, questionCount},
  onPress,
}: ContinueCardProps): ReactNode {
  const {t} = useTranslation('quiz');
  const colors = useColors();
  const fraction = useAnimatedFraction(answeredCount / questionCount);
  const {Icon, colorName} = MODE_APPEARANCE[mode];
  return (
    <LinkCard
      heading={t('hub.continueMatch')}
      caption={joinDetails([
        t(`mode.${mode}`),
        t('hub.answeredCount', {answeredCount, questionCount}),
      ])}
      leading={
        <ProgressRing fraction={fraction} size={44} strokeWidth={4}>
          <Icon size={20} color={colors[colorName]} />
        </ProgressRing>
      }
      onPress={onPress}
    />
  );
}

/** Omits today's daily quiz, which continues from its own card. */
export function ContinueCards({hub}: {hub: PlayHub | undefined}): ReactNode {
  const navigation = useStackNavigation();
  const practiceMatch = useActivePracticeMatch();
  const serverMatch = hub?.unfinishedMatch;
  return (
    <>
      {serverMatch && serverMatch.id !== hub.dailyQuiz.matchId && (
        <ContinueCard
          match={serverMatch}
          onPress={() =>
            navigation.navigate('Match', {matchId: serverMatch.id})
          }
        />
      )}
      {practiceMatch && (
        <ContinueCard
          match={{
            mode: 'practice',
            answeredCount: practiceMatch.optionIndexes.length,
            questionCount: practiceMatch.questions.length,
          }}
          onPress={() => navigation.navigate('PracticeMatch')}
        />
      )}
    </>
  );
}
