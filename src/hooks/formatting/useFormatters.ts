import {useTranslation} from 'react-i18next';
import type {TitleSummary} from '@/services/api/generated/api';
import type {IsoDate} from '@/utils/calendarDates';
import {joinDetails} from '@/utils/joinDetails';

const NO_BREAK_SPACE = '\u00a0';

interface Formatters {
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
  /** Shows the same day in every device time zone. */
  formatDate(date: IsoDate, options: Intl.DateTimeFormatOptions): string;
  formatRuntime(runtimeMinutes: number): string;
  formatTitleType(title: Pick<TitleSummary, 'type' | 'isDrama'>): string;
  formatTypeAndYear(title: TitleSummary): string;
}

export function useFormatters(): Formatters {
  const {t} = useTranslation();
  const formatTitleType: Formatters['formatTitleType'] = ({type, isDrama}) =>
    t(`titleType.${isDrama ? 'drama' : type}`);
  return {
    formatNumber: (value, options) =>
      t('format.number', {value, formatParams: {value: options}}),
    formatDate: (date, options) =>
      t('format.date', {
        value: new Date(date),
        formatParams: {value: {...options, timeZone: 'UTC'}},
      }),
    formatRuntime: runtimeMinutes => {
      const hours = Math.floor(runtimeMinutes / 60);
      const minutes = runtimeMinutes % 60;
      return [hours > 0 && `${hours}h`, minutes > 0 && `${minutes}min`]
        .filter(Boolean)
        .join(NO_BREAK_SPACE);
    },
    formatTitleType,
    formatTypeAndYear: title =>
      joinDetails([formatTitleType(title), title.year]),
  };
}
