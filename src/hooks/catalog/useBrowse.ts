import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getIndexes,
  getStreamingService,
  listFranchises,
  searchCatalog,
  type CatalogIndexes,
  type FranchiseSummary,
  type SearchCatalogParams,
  type SearchResults,
  type StreamingServiceDetails,
  type TitleSummary,
} from '@/services/api/generated/api';
import {cursorPaging, getPagedItems} from '@/services/api/paging';

export function useIndexes(): UseQueryResult<CatalogIndexes> {
  return useQuery({
    queryKey: ['indexes'],
    queryFn: ({signal}) => getIndexes({signal}),
  });
}

export function useFranchises(): UseInfiniteQueryResult<FranchiseSummary[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['franchises'],
    queryFn: ({pageParam: cursor, signal}) =>
      listFranchises({cursor}, {signal}),
    select: data => getPagedItems(data),
  });
}

export function useTitleList(
  params: Omit<SearchCatalogParams, 'query' | 'cursor'>,
): UseInfiniteQueryResult<TitleSummary[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['titleList', params],
    queryFn: ({pageParam: cursor, signal}) =>
      searchCatalog({...params, cursor}, {signal}),
    select: data => getPagedItems(data),
  });
}

/** The first page comes with the service; `GET /search` supplies the following ones. */
export function useStreamingServiceDetails(
  streamingServiceId: string,
): UseInfiniteQueryResult<StreamingServiceDetails> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['streamingService', streamingServiceId],
    queryFn: ({
      pageParam: cursor,
      signal,
    }): Promise<StreamingServiceDetails | SearchResults> =>
      cursor
        ? searchCatalog({streamingServiceId, cursor}, {signal})
        : getStreamingService(streamingServiceId, {signal}),
    select: data => ({
      ...(data.pages[0] as StreamingServiceDetails),
      items: getPagedItems(data),
    }),
  });
}
