import type {
  Locale,
  WatchlistItem,
  WatchlistItemState,
} from '@/services/api/generated/api';
import type {WatchlistSortOrder} from '@/store/deviceSettingsSlice';
import type {IsoDate} from '@/utils/calendarDates';

const SECTION_STATES: WatchlistItemState[] = ['available', 'waiting'];
const LAST_RANK = Number.MAX_SAFE_INTEGER;

export interface SectionRow {
  type: 'section';
  state: WatchlistItemState;
  titleCount: number;
}

type WatchlistRow = SectionRow | {type: 'item'; item: WatchlistItem};
type Comparator = (first: WatchlistItem, second: WatchlistItem) => number;

interface SortOptions {
  sortOrder: WatchlistSortOrder;
  locale: Locale;
  today: IsoDate;
}

/** ISO dates and times order as strings. */
function getLatestActivity({addedAt, availableSince}: WatchlistItem): string {
  return availableSince !== null && availableSince > addedAt
    ? availableSince
    : addedAt;
}

function compareActivity(first: WatchlistItem, second: WatchlistItem): number {
  const firstTime = getLatestActivity(first);
  const secondTime = getLatestActivity(second);
  return Number(firstTime < secondTime) - Number(firstTime > secondTime);
}

/** A series' runtime is that of one episode, so series follow the movies. */
function getRuntimeRank({title}: WatchlistItem): number {
  return (title.type === 'movie' && title.runtimeMinutes) || LAST_RANK;
}

function getUpcomingRank(
  {releaseDateBR}: WatchlistItem,
  today: IsoDate,
): number {
  return releaseDateBR !== null && releaseDateBR >= today
    ? Date.parse(releaseDateBR)
    : LAST_RANK;
}

function createComparator({sortOrder, locale, today}: SortOptions): Comparator {
  switch (sortOrder) {
    case 'recent':
      return compareActivity;
    case 'name': {
      const collator = new Intl.Collator(locale, {numeric: true});
      return (first, second) =>
        collator.compare(first.title.name, second.title.name);
    }
    case 'release':
      return (first, second) =>
        getUpcomingRank(first, today) - getUpcomingRank(second, today) ||
        (second.title.year ?? 0) - (first.title.year ?? 0);
    case 'runtime':
      return (first, second) => getRuntimeRank(first) - getRuntimeRank(second);
  }
}

/** Returns both section headers, each followed by its sorted items. */
export function buildWatchlistRows(
  items: WatchlistItem[],
  sortOptions: SortOptions,
): WatchlistRow[] {
  const compareItems = createComparator(sortOptions);
  return SECTION_STATES.flatMap((state): WatchlistRow[] => {
    const sectionItems = items
      .filter(item => item.state === state)
      .sort(compareItems);
    return [
      {type: 'section', state, titleCount: sectionItems.length},
      ...sectionItems.map(item => ({type: 'item', item}) as const),
    ];
  });
}
