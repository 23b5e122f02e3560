import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {listReleases, type TitleSummary} from '@/services/api/generated/api';
import {cursorPaging, getPagedItems} from '@/services/api/paging';

/** This week's releases in Brazil, by date. */
export function useReleases(): UseInfiniteQueryResult<TitleSummary[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['releases', 'date'],
    queryFn: ({pageParam: cursor, signal}) =>
      listReleases({sort: 'date', cursor}, {signal}),
    select: data => getPagedItems(data),
  });
}
