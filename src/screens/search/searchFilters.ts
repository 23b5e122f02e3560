import type {SearchCatalogParams} from '@/services/api/generated/api';

export const FILTER_NAMES = [
  'type',
  'genre',
  'decade',
  'year',
  'country',
  'streamingServiceId',
] as const;

/** The `streamingServiceId` that stands for all of the user's services. It is not a valid id. */
export const OWN_SERVICES = '*';

export type FilterName = (typeof FILTER_NAMES)[number];
export type FilterValue = string | number;
export type SearchFilters = Pick<SearchCatalogParams, FilterName>;

export function getDecade(year: number): number {
  return year - (year % 10);
}

export function countActiveFilters(filters: SearchFilters): number {
  return FILTER_NAMES.filter(name => filters[name] !== undefined).length;
}

/** A year outside the decade could match nothing, so the earlier choice of the two is dropped. */
export function setFilter(
  filters: SearchFilters,
  name: FilterName,
  value: FilterValue | undefined,
): SearchFilters {
  const nextFilters = {...filters, [name]: value};
  const {year, decade} = nextFilters;
  return year && decade && getDecade(year) !== decade
    ? {...nextFilters, [name === 'year' ? 'decade' : 'year']: undefined}
    : nextFilters;
}

/** Replaces `OWN_SERVICES` with the comma-separated ids that the API takes. */
export function resolveOwnServices(
  filters: SearchFilters,
  ownServiceIds: string[] = [],
): SearchFilters {
  return filters.streamingServiceId === OWN_SERVICES
    ? {...filters, streamingServiceId: ownServiceIds.join(',') || undefined}
    : filters;
}
