import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  listLibraryTitles,
  type LibraryItem,
  type LibraryList,
} from '@/services/api/generated/api';
import {cursorPaging, getPagedItems} from '@/services/api/paging';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';
import {applyWritesToLibrary} from '@/services/sync/applyWritesToLibrary';
import {usePendingWrites} from '../store/useWriteQueue';

/** The loaded pages of `list`, with the pending writes overlaid. */
export function useLibrary(
  list: LibraryList,
): UseInfiniteQueryResult<LibraryItem[]> {
  const writes = usePendingWrites();
  return useInfiniteQuery({
    queryKey: [USER_DATA_KEY, 'library', list],
    queryFn: ({pageParam: cursor, signal}) =>
      listLibraryTitles(list, {cursor}, {signal}),
    ...cursorPaging,
    select: data => applyWritesToLibrary(getPagedItems(data), list, writes),
  });
}
