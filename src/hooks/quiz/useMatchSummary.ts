import {useQuery, type QueryKey} from '@tanstack/react-query';
import {getMatch} from '@/services/api/generated/api';
import type {QueryState} from '@/services/cache/QueryState';
import type {MatchSummary} from '@/services/quiz/quizTypes';
import {
  summarizePracticeMatch,
  summarizeServerMatch,
} from '@/services/quiz/summarizeMatch';
import {selectPracticeMatch} from '@/store/practiceSlice';
import {useSessionStatus} from '../account/useAccount';
import {useAppSelector} from '../store/useStore';
import {usePendingWrites} from '../store/useWriteQueue';

export function getMatchQueryKey(matchId: string): QueryKey {
  return ['match', matchId];
}

export function useIsUploadPending(matchId: string): boolean {
  return usePendingWrites().some(
    write => write.type === 'practiceMatch' && write.upload.id === matchId,
  );
}

/** The result of a server or on-device match. `data` is null while the match is active. */
export function useMatchSummary(
  matchId: string,
): QueryState<MatchSummary | null> {
  const practiceMatch = useAppSelector(state =>
    selectPracticeMatch(state, matchId),
  );
  const isOnServer =
    !useIsUploadPending(matchId) && practiceMatch?.optionIndexes.length !== 0;
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: getMatchQueryKey(matchId),
    queryFn: ({signal}) => getMatch(matchId, {signal}),
    select: summarizeServerMatch,
    enabled: useSessionStatus() === 'signedIn' && isOnServer,
  });

  return {
    data: practiceMatch?.ending
      ? summarizePracticeMatch(
          practiceMatch,
          practiceMatch.ending,
          data ?? null,
        )
      : data,
    error,
    isFetching,
    refetch,
  };
}
