import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultsGrid} from '@/components/browse/ResultsGrid';
import {Skeleton} from '@/components/feedback/Skeleton';
import {SectionHeader} from '@/components/layout/Section';
import {
  PosterGridRow,
  PosterGridSkeleton,
  usePosterGridLayout,
} from '@/components/titles/PosterGrid';
import {useSearch} from '@/hooks/catalog/useSearch';
import {isPersonQuery} from './isPersonQuery';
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
  const {columnCount} = usePosterGridLayout();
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
  const [bestPerson] = people;
  const [bestTitle] = titles;
  const leadingTitleCount =
    bestPerson &&
    bestTitle &&
    !isPersonQuery(query, bestPerson.name, bestTitle.name)
      ? columnCount
      : 0;
  const remainingTitles = titles.slice(leadingTitleCount);
  return (
    <ResultsGrid
      params={params}
      titles={remainingTitles}
      paging={search}
      isStale={search.isPlaceholderData}
      ListHeaderComponent={
        bestPerson && (
          <>
            {leadingTitleCount > 0 && (
              <PosterGridRow titles={titles.slice(0, leadingTitleCount)} />
            )}
            <PeopleRow people={people} />
            {remainingTitles.length > 0 && (
              <SectionHeader
                heading={t(leadingTitleCount > 0 ? 'moreTitles' : 'titles')}
              />
            )}
          </>
        )
      }
      ListEmptyComponent={
        bestPerson ? null : <NoResults {...props} query={query} />
      }
    />
  );
}
