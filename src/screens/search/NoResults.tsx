import {CloudCrossIcon} from '@solar-icons/react-native/bold/cloud-cross';
import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import type {ResultsProps} from './ResultsProps';
import {countActiveFilters} from './searchFilters';

export function NoResults({
  query,
  filters,
  isOffline,
  onClearQuery,
  onClearFilters,
}: ResultsProps & {isOffline?: boolean}): ReactNode {
  const {t} = useTranslation(['search', 'common']);
  const hasFilters = countActiveFilters(filters) > 0;
  const onlineCause = hasFilters ? 'filters' : 'query';
  const cause = isOffline ? 'offline' : onlineCause;
  return (
    <EmptyState
      icon={isOffline ? CloudCrossIcon : MagnifierIcon}
      message={t(`noResults.${cause}.message`, {query})}
      caption={t(`noResults.${cause}.caption`)}>
      {hasFilters ? (
        <Button label={t('filters.clear')} onPress={onClearFilters} />
      ) : (
        <Button label={t('noResults.restart')} onPress={onClearQuery} />
      )}
    </EmptyState>
  );
}
