import type {InfiniteData} from '@tanstack/react-query';

/** Returns the first page's fields with the `items` of every loaded page. */
export function mergePages<Page extends {items: unknown[]}>({
  pages,
}: InfiniteData<Page, unknown>): Page {
  return pages.reduce((mergedPage, page) => ({
    ...mergedPage,
    items: [...mergedPage.items, ...page.items],
  }));
}
