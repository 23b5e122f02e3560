import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getStory,
  listStories,
  type Story,
  type StorySummary,
} from '@/services/api/generated/api';
import {cursorPaging, getPagedItems} from '@/services/api/paging';

export function useStories(): UseInfiniteQueryResult<StorySummary[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['stories'],
    queryFn: ({pageParam: cursor, signal}) => listStories({cursor}, {signal}),
    select: data => getPagedItems(data),
  });
}

export function useStory(storyId: string): UseQueryResult<Story> {
  return useQuery({
    queryKey: ['story', storyId],
    queryFn: ({signal}) => getStory(storyId, {signal}),
  });
}
