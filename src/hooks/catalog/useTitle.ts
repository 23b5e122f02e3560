import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  getSeason,
  getTitle,
  type Season,
  type TitleDetails,
} from '@/services/api/generated/api';
import {getTitleQueryKey} from '@/services/cache/queryKeys';
import {applyWritesToTitle} from '@/services/sync/applyWrites';
import {usePendingWrites} from '../store/useWriteQueue';

/** The title with the user's unsent favorite, watched and rating edits. */
export function useTitle(titleId: string): UseQueryResult<TitleDetails> {
  const pendingWrites = usePendingWrites();
  return useQuery({
    queryKey: getTitleQueryKey(titleId),
    queryFn: ({signal}) => getTitle(titleId, {signal}),
    select: title => applyWritesToTitle(title, pendingWrites),
  });
}

export function useSeason(
  titleId: string,
  seasonNumber: number,
  isEnabled = true,
): UseQueryResult<Season> {
  return useQuery({
    queryKey: ['season', titleId, seasonNumber],
    queryFn: ({signal}) => getSeason(titleId, seasonNumber, {signal}),
    enabled: isEnabled,
  });
}
