import type {ReactNode} from 'react';
import type {QueryState} from '@/services/cache/QueryState';
import {ScrollContent} from '../layout/ScrollContent';
import {RetryView} from './RetryView';
import {Skeleton} from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** `SkeletonBlock`s in the shape of the content. */
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a query's data whenever there is any, even after a failed refresh; else the retry view or the skeleton. */
export function QueryContent<Data>({
  query,
  skeleton,
  children: renderContent,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return renderContent(query.data);
  }
  if (query.error !== null && !query.isFetching) {
    return (
      <ScrollContent>
        <RetryView error={query.error} onRetry={query.refetch} />
      </ScrollContent>
    );
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
