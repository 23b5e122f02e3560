import type {ReactNode} from 'react';
import {useServerMatch} from '@/hooks/quiz/useServerMatch';
import {usePendingWrites} from '@/hooks/store/useWriteQueue';
import type {ScreenProps} from '@/navigation/routeTypes';
import {MatchPage} from './match/MatchPage';

function ServerMatch({matchId}: {matchId: string}): ReactNode {
  const hasUnsentAnswer = usePendingWrites().some(
    write => write.type === 'answer' && write.matchId === matchId,
  );
  return (
    <MatchPage
      state={useServerMatch(matchId)}
      hasUnsentAnswer={hasUnsentAnswer}
    />
  );
}

export function MatchScreen({route}: ScreenProps<'Match'>): ReactNode {
  // A deep link can change the parameters of a mounted screen.
  return (
    <ServerMatch key={route.params.matchId} matchId={route.params.matchId} />
  );
}
