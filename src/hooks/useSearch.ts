import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  searchCatalog,
  type PersonResult,
  type SearchCatalogParams,
  type SearchResults,
  type TitleSummary,
} from '@/services/api/generated/api';
import {cursorPaging, getPagedItems} from '@/services/api/paging';
import {useDebouncedValue} from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 200;

interface SearchMatches {
  titles: TitleSummary[];
  people: PersonResult[];
}

function mergePages(data: InfiniteData<SearchResults, unknown>): SearchMatches {
  return {
    titles: getPagedItems(data),
    people: data.pages.flatMap(page => page.people),
  };
}

/**
 * Searches as the user types; an empty `query` lists the most popular titles.
 * The previous matches stay in `data` while the next ones load.
 */
export function useSearch({
  query = '',
  ...filters
}: Omit<SearchCatalogParams, 'cursor'>): UseInfiniteQueryResult<SearchMatches> {
  const debouncedQuery = useDebouncedValue(query.trim(), DEBOUNCE_DELAY_MS);
  const params = {...filters, query: debouncedQuery || undefined};
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['search', params],
    queryFn: ({pageParam: cursor, signal}) =>
      searchCatalog({...params, cursor}, {signal}),
    select: mergePages,
    placeholderData: keepPreviousData,
    persister: undefined,
  });
}
