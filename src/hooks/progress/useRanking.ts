import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {getRanking, type Ranking} from '@/services/api/generated/api';
import {cursorPaging, mergePages} from '@/services/api/paging';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';

export const RANKING_PERIODS = ['global', 'weekly', 'monthly'] as const;

export type RankingPeriod = (typeof RANKING_PERIODS)[number];
export type RankingQuery = UseInfiniteQueryResult<Ranking>;

export function useRanking(period: RankingPeriod): RankingQuery {
  return useInfiniteQuery({
    queryKey: [USER_DATA_KEY, 'ranking', period],
    queryFn: ({pageParam: cursor, signal}) =>
      getRanking(period, {cursor}, {signal}),
    ...cursorPaging,
    select: mergePages,
  });
}
