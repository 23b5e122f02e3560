import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/feedback/Banner';
import {useIsOnline} from '@/hooks/device/useIsOnline';
import type {QueryState} from '@/services/cache/QueryState';

export function SyncBanner({query}: {query: QueryState<unknown>}): ReactNode {
  const {t} = useTranslation(['watchlist', 'common']);
  const isOnline = useIsOnline();
  if (query.data === undefined || query.error === null) {
    return null;
  }
  if (!isOnline) {
    return <Banner message={t('offline')} />;
  }
  const label = t(query.isFetching ? 'common:refreshing' : 'common:retry');
  return (
    <Banner
      message={t('syncFailed')}
      action={{label, onPress: query.refetch}}
    />
  );
}
