import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useOwnServices} from '@/hooks/watchlist/useOwnServices';
import type {WatchlistItem} from '@/services/api/generated/api';
import {countDaysBetween, type IsoDate} from '@/utils/calendarDates';

/** A nearer date is shown without its year. */
const MAX_COUNTDOWN_DAYS = 60;

export interface ItemStatus {
  text: string | null;
  /** What a screen reader announces in place of the logos and `text`. */
  labelParts: string[];
  isUpcoming: boolean;
}

export function useItemStatus(item: WatchlistItem, today: IsoDate): ItemStatus {
  const {t} = useTranslation('watchlist');
  const {formatDate} = useFormatters();
  const {isOwnService, sortOwnServicesFirst} = useOwnServices();
  const {streamingServices, releaseDateBR} = item;

  function getStreamingStatus(): ItemStatus {
    const services = sortOwnServicesFirst(streamingServices);
    const labelParts = services.flatMap(service =>
      isOwnService(service) ? [service.name, t('subscribed')] : service.name,
    );
    if (services[0] && item.availableSince === today) {
      const {name, nameGender} = services[0];
      const text = t(`arrivedToday.${nameGender}`, {name});
      return {text, labelParts: [...labelParts, text], isUpcoming: false};
    }
    const text = services.some(isOwnService) ? t('subscribed') : null;
    return {text, labelParts, isUpcoming: false};
  }

  function describeRelease(releaseDate: IsoDate): string {
    const dayCount = countDaysBetween(today, releaseDate);
    const isNear = Math.abs(dayCount) <= MAX_COUNTDOWN_DAYS;
    const date = formatDate(releaseDate, {
      day: 'numeric',
      month: 'short',
      year: isNear ? undefined : 'numeric',
    });
    if (dayCount === 0) {
      return t('release.today');
    }
    if (dayCount < 0) {
      return t('release.past', {date});
    }
    return isNear
      ? t('release.soon', {count: dayCount, date})
      : t('release.future', {date});
  }

  if (item.state === 'available') {
    return getStreamingStatus();
  }
  const isUpcoming = releaseDateBR !== null && releaseDateBR >= today;
  const releaseText =
    releaseDateBR === null ? t('noDate') : describeRelease(releaseDateBR);
  const text = item.hasRentOrBuy && !isUpcoming ? t('rentOnly') : releaseText;
  return {text, labelParts: [text], isUpcoming};
}
