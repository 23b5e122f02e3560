import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  getSubscriptionAdvice,
  listStreamingServices,
  type StreamingServiceList,
  type SubscriptionAdvice,
} from '@/services/api/generated/api';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';

export function useStreamingServices(): UseQueryResult<StreamingServiceList> {
  return useQuery({
    queryKey: ['streamingServices'],
    queryFn: ({signal}) => listStreamingServices({signal}),
  });
}

export function useSubscriptionAdvice(): UseQueryResult<SubscriptionAdvice> {
  return useQuery({
    queryKey: [USER_DATA_KEY, 'subscriptionAdvice'],
    queryFn: ({signal}) => getSubscriptionAdvice({signal}),
  });
}
