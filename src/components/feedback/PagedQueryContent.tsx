import type {ReactNode} from 'react';
import type {QueryState} from '@/services/cache/QueryState';
import {PagedList, type PagedListProps} from '../layout/PagedList';
import {ScrollContent} from '../layout/ScrollContent';
import {OutdatedTag} from './OutdatedTag';
import type {PagingState} from './PagingFooter';
import {QueryContent} from './QueryContent';

interface PagedQueryContentProps<Item> extends Pick<
  PagedListProps<Item>,
  'renderItem' | 'numColumns' | 'style'
> {
  query: QueryState<Item[]> & PagingState;
  skeleton: ReactNode;
  emptyState: ReactNode;
}

/** `QueryContent` for a page that is one paged list. */
export function PagedQueryContent<Item extends {id: string}>({
  query,
  skeleton,
  emptyState,
  ...listProps
}: PagedQueryContentProps<Item>): ReactNode {
  return (
    <>
      <OutdatedTag query={query} />
      <QueryContent query={query} skeleton={skeleton}>
        {items =>
          items.length === 0 ? (
            <ScrollContent>{emptyState}</ScrollContent>
          ) : (
            <PagedList
              query={query}
              data={items}
              keyExtractor={item => item.id}
              {...listProps}
            />
          )
        }
      </QueryContent>
    </>
  );
}
