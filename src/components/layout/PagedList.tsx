import type {FlashListProps} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {usePullToRefresh} from '@/hooks/feedback/usePullToRefresh';
import type {PagingState} from '../feedback/PagingFooter';
import {VerticalList} from './VerticalList';

export interface PagedListProps<Item> extends FlashListProps<Item> {
  /** The infinite query that supplies `data`. */
  query: PagingState & {refetch(): unknown};
}

/** A `VerticalList` of an infinite query, which refreshes on a pull. */
export function PagedList<Item>({
  query,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <VerticalList
      paging={query}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}
