import {useTranslation} from 'react-i18next';
import {Avatar} from '@/components/base/Avatar';
import type {SheetOption} from '@/components/feedback/OptionSheet';
import {StreamingServiceLogo} from '@/components/titles/StreamingServiceLogo';
import {useUser} from '@/hooks/account/useAccount';
import {useIndexes} from '@/hooks/catalog/useBrowse';
import {useFormatDecade} from '@/hooks/formatting/useFormatDecade';
import {useDeviceDate} from '@/hooks/time/useCurrentTime';
import {useOwnServices} from '@/hooks/watchlist/useOwnServices';
import type {SearchType, StreamingService} from '@/services/api/generated/api';
import {
  getDecade,
  OWN_SERVICES,
  type FilterName,
  type FilterValue,
  type SearchFilters,
} from './searchFilters';

const SEARCH_TYPES: SearchType[] = ['movie', 'series', 'drama'];
const FIRST_YEAR = 1890;
const LOGO_SIZE = 32;

export type FilterOptions = Record<FilterName, SheetOption<FilterValue>[]>;

function useServiceOptions(
  services: StreamingService[],
): SheetOption<string>[] {
  const {t} = useTranslation('search');
  const user = useUser();
  const {sortOwnServicesFirst} = useOwnServices();
  const options = sortOwnServicesFirst(services).map(service => ({
    value: service.id,
    label: service.name,
    leading: (
      <StreamingServiceLogo streamingService={service} size={LOGO_SIZE} />
    ),
  }));
  if (!user?.streamingServiceIds.length) {
    return options;
  }
  return [
    {
      value: OWN_SERVICES,
      label: t('filters.ownServices'),
      leading: <Avatar name={user.displayName} size={LOGO_SIZE} />,
    },
    ...options,
  ];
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
  const serviceOptions = useServiceOptions(streamingServices);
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
    genre: genres.map(({id, name}) => ({value: id, label: name})),
    decade: years
      .filter(year => year === getDecade(year))
      .map(year => ({value: year, label: formatDecade(year)})),
    year: years
      .filter(year => !decade || getDecade(year) === decade)
      .map(year => ({value: year, label: String(year)})),
    country: countries.map(({code, name}) => ({value: code, label: name})),
    streamingServiceId: serviceOptions,
  };
}
