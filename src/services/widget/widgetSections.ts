import type {WidgetRow, WidgetSection} from '@/adapters/WidgetStore';
import {i18n} from '@/i18n/i18n';
import {LINK_PREFIX} from '@/navigation/linking';
import type {
  Locale,
  ReleasePage,
  TitleSummary,
  WatchlistItem,
} from '@/services/api/generated/api';
import type {IsoDate} from '@/utils/calendarDates';

/** What the largest widget can show. */
const MAX_ROW_COUNT = 7;

function formatDay(
  date: IsoDate,
  locale: Locale,
  options?: Intl.DateTimeFormatOptions,
): string {
  return new Date(date).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
    ...options,
  });
}

function createTitleLink({
  id,
  name,
}: TitleSummary): Pick<WidgetRow, 'name' | 'url'> {
  return {name, url: `${LINK_PREFIX}title/${id}`};
}

function describeAvailability(
  {state, streamingServices, releaseDateBR}: WatchlistItem,
  locale: Locale,
  today: IsoDate,
): Pick<WidgetRow, 'detail' | 'detailColor'> {
  const t = i18n.getFixedT(locale, 'widget');
  if (state === 'available') {
    return {
      detail: streamingServices.map(({name}) => name).join(', '),
      detailColor: 'success',
    };
  }
  if (releaseDateBR === null || releaseDateBR < today) {
    return {detail: t('waiting'), detailColor: 'secondaryText'};
  }
  const isThisYear = releaseDateBR.slice(0, 4) === today.slice(0, 4);
  const date = formatDay(
    releaseDateBR,
    locale,
    isThisYear ? {} : {month: 'numeric', year: 'numeric'},
  );
  return {detail: t('releaseDate', {date}), detailColor: 'warning'};
}

function getActivityTimeMs({addedAt, availableSince}: WatchlistItem): number {
  return Math.max(Date.parse(addedAt), Date.parse(availableSince ?? addedAt));
}

/** Lists the titles most recently added or arrived. */
export function createWatchlistSection(
  items: Iterable<WatchlistItem>,
  locale: Locale,
  today: IsoDate,
): WidgetSection {
  const t = i18n.getFixedT(locale, 'widget');
  return {
    heading: t('watchlist'),
    url: `${LINK_PREFIX}watchlist`,
    emptyMessage: t('emptyWatchlist'),
    rows: Array.from(items, item => ({item, timeMs: getActivityTimeMs(item)}))
      .sort((first, second) => second.timeMs - first.timeMs)
      .slice(0, MAX_ROW_COUNT)
      .map(({item}) => ({
        ...createTitleLink(item.title),
        ...describeAvailability(item, locale, today),
      })),
  };
}

export function createUnknownReleasesSection(locale: Locale): WidgetSection {
  const t = i18n.getFixedT(locale, 'widget');
  return {
    heading: t('releases'),
    url: `${LINK_PREFIX}releases`,
    emptyMessage: t('unknownReleases'),
    rows: [],
  };
}

export function createReleasesSection(
  {items, endDate}: ReleasePage,
  locale: Locale,
): WidgetSection {
  const t = i18n.getFixedT(locale, 'widget');
  return {
    ...createUnknownReleasesSection(locale),
    emptyMessage: t('noReleases', {date: formatDay(endDate, locale)}),
    rows: items.slice(0, MAX_ROW_COUNT).map(title => ({
      ...createTitleLink(title),
      detail: title.releaseDateBR
        ? formatDay(title.releaseDateBR, locale, {weekday: 'short'})
        : '',
      detailColor: 'warning',
    })),
  };
}

export function createSignedOutSection(locale: Locale): WidgetSection {
  const t = i18n.getFixedT(locale, 'widget');
  return {
    heading: 'Matinê',
    url: `${LINK_PREFIX}watchlist`,
    emptyMessage: t('signedOut'),
    rows: [],
  };
}
