import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {usePullToRefresh} from '@/hooks/usePullToRefresh';
import {useScreenLayout} from '@/hooks/useScreenLayout';
import {
  loadNextPage,
  PagingFooter,
  type PagingState,
} from '../feedback/PagingFooter';

export interface PagedListProps<Item> extends FlashListProps<Item> {
  /** The infinite query that supplies `data`. */
  query: PagingState & {refetch(): unknown};
}

/** A page's virtualized list, which loads the next page near its end and refreshes on a pull. */
export function PagedList<Item>({
  query,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const {bottomPadding} = useScreenLayout();
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <FlashList
      ListFooterComponent={<PagingFooter paging={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{disabled: true}}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{paddingBottom: bottomPadding}}
      {...listProps}
    />
  );
}
