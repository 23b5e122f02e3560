import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useDeviceDate} from '@/hooks/time/useCurrentTime';
import {countDaysBetween, type IsoDate} from '@/utils/calendarDates';

/** Returns a formatter that names yesterday, today and tomorrow, and formats any other date with `options`. */
export function useDayLabel(
  options: Intl.DateTimeFormatOptions,
): (date: IsoDate) => string {
  const {t} = useTranslation('home');
  const {formatDate} = useFormatters();
  const today = useDeviceDate();
  return date => {
    switch (countDaysBetween(today, date)) {
      case -1:
        return t('day.yesterday');
      case 0:
        return t('day.today');
      case 1:
        return t('day.tomorrow');
      default:
        return formatDate(date, options).replace(/^./, initial =>
          initial.toUpperCase(),
        );
    }
  };
}
