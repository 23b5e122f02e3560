import {useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {
  createMatch,
  type CustomMatchRequest,
  type HubMatchRequest,
  type MatchMode,
} from '@/services/api/generated/api';
import {getErrorMessage} from '@/utils/apiErrors';
import {useSessionStatus} from '../account/useAccount';
import {useShowToast} from '../feedback/useShowToast';
import {useStackNavigation} from '../navigation/useStackNavigation';

type OnlineMatchRequest = HubMatchRequest | CustomMatchRequest;

interface MatchStarter {
  /** The mode of the match being created, else null. */
  startingMode: MatchMode | null;
  startMatch(request: OnlineMatchRequest): void;
}

/** Creates a match on the server and opens it. */
export function useStartMatch(
  navigationMethod: 'push' | 'replace' = 'push',
): MatchStarter {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const isGuest = useSessionStatus() === 'guest';
  const creation = useMutation({
    mutationFn: (request: OnlineMatchRequest) => createMatch(request),
    onError: error =>
      showToast({tone: 'error', message: getErrorMessage(error)}),
  });

  function startMatch(request: OnlineMatchRequest): void {
    const id = randomUUID();
    if (isGuest) {
      // The route shows a guest the sign-in prompt.
      navigation.push('Match', {matchId: id});
    } else if (!creation.isPending) {
      creation.mutate(
        {...request, id},
        {
          onSuccess: match =>
            navigation[navigationMethod](match.result ? 'Result' : 'Match', {
              matchId: match.id,
            }),
        },
      );
    }
  }

  return {
    startingMode: creation.isPending ? creation.variables.mode : null,
    startMatch,
  };
}
