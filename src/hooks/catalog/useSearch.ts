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
import {useDebouncedValue} from '../time/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 200;

interface SearchMatches {
  /** The text that was matched, which lags behind the text being typed. */
  query: string;
  titles: TitleSummary[];
  people: PersonResult[];
}

function toSearchMatches(
  data: InfiniteData<SearchResults & {query: string}, unknown>,
): SearchMatches {
  return {
    query: data.pages[0]?.query ?? '',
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
    queryFn: async ({pageParam: cursor, signal}) => ({
      ...(await searchCatalog({...params, cursor}, {signal})),
      query: debouncedQuery,
    }),
    select: toSearchMatches,
    placeholderData: keepPreviousData,
    persister: undefined,
  });
}
