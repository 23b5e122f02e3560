import type {WidgetSnapshot} from '@/adapters/WidgetStore';
import type {
  Locale,
  ReleasePage,
  WatchlistItem,
} from '@/services/api/generated/api';
import {addDays, toDeviceDate} from '@/utils/calendarDates';
import {
  createReleasesSection,
  createSignedOutSection,
  createUnknownReleasesSection,
  createWatchlistSection,
} from './widgetSections';

const BRAZIL_MIDNIGHT = 'T00:00:00-03:00';

interface WidgetInput {
  watchlist: Map<string, WatchlistItem>;
  releases?: ReleasePage;
  locale: Locale;
}

export function createSignedOutSnapshot(locale: Locale): WidgetSnapshot {
  return [{startTimeMs: 0, sections: [createSignedOutSection(locale)]}];
}

export function createWidgetSnapshot(
  {watchlist, releases, locale}: WidgetInput,
  now: Date,
): WidgetSnapshot {
  const watchlistSection = createWatchlistSection(
    watchlist.values(),
    locale,
    toDeviceDate(now),
  );
  const sectionsWithoutReleases = [
    watchlistSection,
    createUnknownReleasesSection(locale),
  ];
  const weekEndMs = releases
    ? Date.parse(addDays(releases.endDate, 1) + BRAZIL_MIDNIGHT)
    : 0;
  if (!releases || weekEndMs <= now.getTime()) {
    return [{startTimeMs: 0, sections: sectionsWithoutReleases}];
  }
  return [
    {
      startTimeMs: 0,
      sections: [watchlistSection, createReleasesSection(releases, locale)],
    },
    {startTimeMs: weekEndMs, sections: sectionsWithoutReleases},
  ];
}
