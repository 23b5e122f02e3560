import {useTranslation} from 'react-i18next';
import type {Option} from '@/components/base/SegmentedControl';
import {useUser} from '@/hooks/useAccount';
import {useIndexes} from '@/hooks/useBrowse';
import {useDeviceDate} from '@/hooks/useCurrentTime';
import {useFormatDecade} from '@/hooks/useFormatDecade';
import {useOwnServices} from '@/hooks/useOwnServices';
import type {
  Genre,
  SearchType,
  StreamingService,
} from '@/services/api/generated/api';
import {
  getDecade,
  OWN_SERVICES,
  type FilterName,
  type FilterValue,
  type SearchFilters,
} from './searchFilters';

const SEARCH_TYPES: SearchType[] = ['movie', 'series', 'drama'];
const FIRST_YEAR = 1890;

export type FilterOptions = Record<FilterName, Option<FilterValue>[]>;

function toOption({id, name}: Genre | StreamingService): Option<FilterValue> {
  return {value: id, label: name};
}

/** Genres, countries and services come from the cached indexes; the other options need no server. */
export function useFilterOptions({decade}: SearchFilters): FilterOptions {
  const {t} = useTranslation('search');
  const formatDecade = useFormatDecade();
  const {
    genres = [],
    countries = [],
    streamingServices = [],
  } = useIndexes().data ?? {};
  const ownServiceIds = useUser()?.streamingServiceIds ?? [];
  const {sortOwnServicesFirst} = useOwnServices();
  const nextYear = new Date(useDeviceDate()).getUTCFullYear() + 1;
  const years = Array.from(
    {length: nextYear - FIRST_YEAR + 1},
    (_, index) => nextYear - index,
  );
  return {
    type: SEARCH_TYPES.map(type => ({
      value: type,
      label: t(`filters.type.${type}`),
    })),
    genre: genres.map(toOption),
    decade: years
      .filter(year => year === getDecade(year))
      .map(year => ({value: year, label: formatDecade(year)})),
    year: years
      .filter(year => !decade || getDecade(year) === decade)
      .map(year => ({value: year, label: String(year)})),
    country: countries.map(({code, name}) => ({value: code, label: name})),
    streamingServiceId: [
      ...(ownServiceIds.length > 0
        ? [{value: OWN_SERVICES, label: t('filters.ownServices')}]
        : []),
      ...sortOwnServicesFirst(streamingServices).map(toOption),
    ],
  };
}
