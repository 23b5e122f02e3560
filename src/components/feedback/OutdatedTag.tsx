import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '@/hooks/device/useIsOnline';
import type {QueryState} from '@/services/cache/QueryState';
import {Banner} from './Banner';

/** Marks cached data while the device is offline or after a refresh has failed. */
export function OutdatedTag({query}: {query: QueryState<unknown>}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && query.error === null)) {
    return null;
  }
  return (
    <Banner
      message={t('outdated')}
      action={{
        label: t(query.isFetching ? 'refreshing' : 'refresh'),
        onPress: query.refetch,
      }}
    />
  );
}
