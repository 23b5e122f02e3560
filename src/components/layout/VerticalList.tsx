import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactNode, Ref} from 'react';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {
  loadNextPage,
  PagingFooter,
  type PagingState,
} from '../feedback/PagingFooter';

export interface VerticalListProps<Item> extends FlashListProps<Item> {
  /** The infinite query that supplies `data`. Its next page loads near the list's end. */
  paging?: PagingState;
  ref?: Ref<FlashListRef<Item>>;
}

/** A page's virtualized list, whose end stays clear of the tab bar and the home indicator. */
export function VerticalList<Item>({
  paging,
  ...listProps
}: VerticalListProps<Item>): ReactNode {
  const {bottomPadding} = useScreenLayout();

  return (
    <FlashList
      onEndReached={paging && (() => loadNextPage(paging))}
      onEndReachedThreshold={1}
      ListFooterComponent={paging && <PagingFooter paging={paging} />}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{paddingBottom: bottomPadding}}
      {...listProps}
    />
  );
}
