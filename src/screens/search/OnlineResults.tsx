import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultsGrid} from '@/components/browse/ResultsGrid';
import {Skeleton} from '@/components/feedback/Skeleton';
import {SectionHeader} from '@/components/layout/Section';
import {PosterGridSkeleton} from '@/components/titles/PosterGrid';
import {useSearch} from '@/hooks/useSearch';
import {NoResults} from './NoResults';
import {OfflineResults} from './OfflineResults';
import {PeopleRow} from './PeopleRow';
import type {ResultsProps} from './ResultsProps';

/** Stays true until a request succeeds, so that each keystroke does not wait for another timeout. */
function useHasFailed(search: ReturnType<typeof useSearch>): boolean {
  const [hasFailed, setHasFailed] = useState(false);
  const isSettled = !search.isPending && !search.isPlaceholderData;
  if (isSettled && hasFailed !== search.isLoadingError) {
    setHasFailed(search.isLoadingError);
  }
  return hasFailed;
}

export function OnlineResults(props: ResultsProps): ReactNode {
  const {t} = useTranslation('search');
  const params = {query: props.query, ...props.filters};
  const search = useSearch(params);
  const hasFailed = useHasFailed(search);
  if (hasFailed) {
    return <OfflineResults failedSearch={search} {...props} />;
  }
  if (search.data === undefined) {
    return (
      <Skeleton>
        <PosterGridSkeleton />
      </Skeleton>
    );
  }
  const {query, titles, people} = search.data;
  const hasPeople = people.length > 0;
  return (
    <ResultsGrid
      params={params}
      titles={titles}
      paging={search}
      isStale={search.isPlaceholderData}
      ListHeaderComponent={
        hasPeople ? (
          <>
            <PeopleRow people={people} />
            {titles.length > 0 && <SectionHeader heading={t('titles')} />}
          </>
        ) : null
      }
      ListEmptyComponent={
        hasPeople ? null : <NoResults {...props} query={query} />
      }
    />
  );
}
