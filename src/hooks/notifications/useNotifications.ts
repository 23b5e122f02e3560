import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  listNotifications,
  markNotificationsRead,
  type AppNotification,
} from '@/services/api/generated/api';
import {cursorPaging, getPagedItems} from '@/services/api/paging';
import {HOME_QUERY_KEY} from '@/services/cache/queryKeys';

/** Lists what was sent and marks it read on the server. `isRead` keeps its value until the next fetch. */
export function useNotifications(): UseInfiniteQueryResult<AppNotification[]> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['notifications'],
    queryFn: ({pageParam: cursor, signal}) =>
      listNotifications({cursor}, {signal}),
    select: data => getPagedItems(data),
    staleTime: 0,
  });
  // Not a queued write: sent later, it would also mark notifications that were never shown.
  const {mutate: markAllRead} = useMutation({
    mutationFn: () => markNotificationsRead(),
    onSuccess: () => queryClient.invalidateQueries({queryKey: HOME_QUERY_KEY}),
  });
  const hasFetchedUnread =
    query.isSuccess &&
    !query.isFetching &&
    query.data.some(({isRead}) => !isRead);

  useEffect(() => {
    if (hasFetchedUnread) {
      markAllRead();
    }
  }, [hasFetchedUnread, markAllRead]);

  return query;
}
