import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkCard} from '@/components/base/LinkCard';
import {ProgressRing} from '@/components/base/ProgressRing';
import {useAnimatedFraction} from '@/hooks/animation/useAnimatedFraction';
import {
  useResumableMatches,
  type ResumableMatch,
} from '@/hooks/quiz/useResumableMatches';
import type {PlayHub} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {joinDetails} from '@/utils/joinDetails';
import {MODE_APPEARANCE} from '../modeAppearance';

function ContinueCard({match}: {match: ResumableMatch}): ReactNode {
  const {mode, answeredCount, questionCount, openMatch} = match;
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
      onPress={openMatch}
    />
  );
}

export function ContinueCards({hub}: {hub: PlayHub | undefined}): ReactNode {
  return useResumableMatches(hub).map(match => (
    <ContinueCard key={match.id} match={match} />
  ));
}
