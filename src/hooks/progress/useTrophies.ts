import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  getTrophies,
  type GetTrophiesParams,
  type TrophyRoom,
} from '@/services/api/generated/api';
import {cursorPaging, mergePages} from '@/services/api/paging';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';

export type TrophyFilters = Pick<GetTrophiesParams, 'category' | 'tier'>;

export function useTrophies(
  filters: TrophyFilters,
): UseInfiniteQueryResult<TrophyRoom> {
  return useInfiniteQuery({
    queryKey: [USER_DATA_KEY, 'trophies', filters],
    queryFn: ({pageParam: cursor, signal}) =>
      getTrophies({...filters, cursor}, {signal}),
    ...cursorPaging,
    select: mergePages,
  });
}
