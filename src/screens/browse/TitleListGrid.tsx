import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import type {ScrollViewProps} from 'react-native';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {PosterGrid, PosterGridSkeleton} from '@/components/titles/PosterGrid';
import type {TitleSummary} from '@/services/api/generated/api';
import {NoTitles} from '@/components/browse/NoTitles';

interface TitleListGridProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle'
> {
  query: UseInfiniteQueryResult<TitleSummary[]>;
  /** Stays in place while the titles load or fail to. */
  header: ReactNode;
}

export function TitleListGrid({
  query,
  header,
  ...scrollProps
}: TitleListGridProps): ReactNode {
  return (
    <PosterGrid
      titles={query.data ?? []}
      paging={query}
      ListHeaderComponent={
        <>
          {header}
          <OutdatedTag query={query} />
        </>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<PosterGridSkeleton />}>
          {() => <NoTitles />}
        </QueryContent>
      }
      {...scrollProps}
    />
  );
}
