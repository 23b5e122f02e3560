import type {SearchFilters} from './schemas.js';

export function toFilterTokens(filters: {
  [Name in keyof SearchFilters]: SearchFilters[Name] | null;
}): string[] {
  return Object.entries(filters)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `#${name}:${value}`);
}

/** A title matches `filters` when it has at least one token of every group. */
export function toFilterTokenGroups({
  streamingServiceId,
  ...otherFilters
}: SearchFilters): string[][] {
  const groups = toFilterTokens(otherFilters).map(token => [token]);
  const serviceTokens = streamingServiceId
    ?.split(',')
    .flatMap(id => toFilterTokens({streamingServiceId: id}));
  return serviceTokens ? [...groups, serviceTokens] : groups;
}
