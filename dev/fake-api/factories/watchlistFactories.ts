import type {
  SubscriptionAdvice,
  WatchlistItem,
} from '@/services/api/generated/api';
import {createTitleSummary} from './catalogFactories';

export function createWatchlistItem(
  overrides: Partial<WatchlistItem> = {},
): WatchlistItem {
  const {title = createTitleSummary(), streamingServices = []} = overrides;
  return {
    titleId: title.id,
    title,
    state: streamingServices.length > 0 ? 'available' : 'waiting',
    streamingServices,
    hasRentOrBuy: false,
    availableSince: null,
    releaseDateBR: title.releaseDateBR,
    deleted: false,
    addedAt: '2027-01-01T12:00:00.000Z',
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function createSubscriptionAdvice(
  overrides: Partial<SubscriptionAdvice> = {},
): SubscriptionAdvice {
  return {
    unwatchedTitleCount: 0,
    coveredTitleCount: 0,
    suggestions: [],
    ownServices: [],
    ...overrides,
  };
}

/** Creates one waiting movie per name, with the ids `movie:1`, `movie:2` and so on. */
export function createNamedItems(names: string[]): WatchlistItem[] {
  return names.map((name, index) =>
    createWatchlistItem({
      title: createTitleSummary({id: `movie:${index + 1}`, name}),
    }),
  );
}
