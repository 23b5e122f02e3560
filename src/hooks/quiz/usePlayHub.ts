import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getPlayHub, type PlayHub} from '@/services/api/generated/api';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';
import {useSessionStatus} from '../account/useAccount';

/** Makes no request for a guest. `useLocalProgress` adds unsent practice matches to its `progress`. */
export function usePlayHub(isEnabled = true): UseQueryResult<PlayHub> {
  return useQuery({
    queryKey: [USER_DATA_KEY, 'playHub'],
    queryFn: ({signal}) => getPlayHub({signal}),
    enabled: useSessionStatus() === 'signedIn' && isEnabled,
  });
}
