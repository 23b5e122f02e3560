import type {InfiniteData} from '@tanstack/react-query';

/** Options for `useInfiniteQuery` over a route that returns `nextCursor`. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: {nextCursor: string | null}) => page.nextCursor,
};

export function getPagedItems<Item>(
  data: InfiniteData<{items: Item[]}, unknown>,
): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Returns the first page's fields with the `items` of every loaded page. */
export function mergePages<Page extends {items: unknown[]}>({
  pages,
}: InfiniteData<Page, unknown>): Page {
  return pages.reduce((mergedPage, page) => ({
    ...mergedPage,
    items: [...mergedPage.items, ...page.items],
  }));
}
