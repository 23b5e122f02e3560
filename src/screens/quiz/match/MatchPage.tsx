import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/feedback/Banner';
import {QueryContent} from '@/components/feedback/QueryContent';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import type {MatchState} from '@/hooks/quiz/useServerMatch';
import {radii, spacing} from '@/styles/tokens';
import {MatchRedirect} from '../MatchRedirect';
import {OPTION_LETTERS} from './AnswerOption';
import {MatchView} from './MatchView';
import {useMatchLayout} from './useMatchLayout';

function MatchSkeleton(): ReactNode {
  const {artworkHeight} = useMatchLayout();
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock height={artworkHeight} borderRadius={radii.sheet} />
      <SkeletonBlock height={14} width="35%" />
      <SkeletonBlock height={56} width="85%" />
      {OPTION_LETTERS.map(letter => (
        <SkeletonBlock key={letter} height={56} borderRadius={radii.card} />
      ))}
    </View>
  );
}

interface MatchPageProps {
  state: MatchState;
  hasUnsentAnswer?: boolean;
}

export function MatchPage({
  state: {sessionQuery, endedMatchId},
  hasUnsentAnswer,
}: MatchPageProps): ReactNode {
  const {t} = useTranslation('quiz');
  if (endedMatchId !== null) {
    return <MatchRedirect routeName="Result" matchId={endedMatchId} />;
  }
  return (
    <Screen glowColor="violet">
      {sessionQuery.data === undefined && (
        <>
          <DetailHeader />
          {hasUnsentAnswer && <Banner message={t('match.answerStored')} />}
        </>
      )}
      <QueryContent query={sessionQuery} skeleton={<MatchSkeleton />}>
        {session => <MatchView session={session} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
