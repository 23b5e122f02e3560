import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultsGrid} from '@/components/browse/ResultsGrid';
import {Banner} from '@/components/feedback/Banner';
import {useAppSelector} from '@/hooks/store/useStore';
import type {QueryState} from '@/services/cache/QueryState';
import {NoResults} from './NoResults';
import type {ResultsProps} from './ResultsProps';
import {searchViewedTitles} from './searchViewedTitles';

interface OfflineResultsProps extends ResultsProps {
  /** The request to offer again, when it failed although the device is online. */
  failedSearch?: QueryState<unknown>;
}

export function OfflineResults({
  failedSearch,
  ...props
}: OfflineResultsProps): ReactNode {
  const {t} = useTranslation(['search', 'common']);
  const viewedTitles = useAppSelector(state => state.viewedTitles);
  const {query, filters} = props;
  return (
    <>
      <Banner
        message={t('offlineBanner')}
        action={
          failedSearch && {
            label: t(
              failedSearch.isFetching ? 'common:refreshing' : 'common:retry',
            ),
            onPress: failedSearch.refetch,
          }
        }
      />
      <ResultsGrid
        params={{query, ...filters}}
        titles={searchViewedTitles(viewedTitles, query, filters)}
        ListEmptyComponent={<NoResults isOffline {...props} />}
      />
    </>
  );
}
