import type {IsoDate} from '@/utils/calendarDates';

const YEAR_LENGTH = 'YYYY'.length;

/** Returns the whole years from `birthday` to `date`. */
export function calculateAge(birthday: IsoDate, date: IsoDate): number {
  const yearCount =
    Number(date.slice(0, YEAR_LENGTH)) - Number(birthday.slice(0, YEAR_LENGTH));
  const isBeforeBirthday =
    date.slice(YEAR_LENGTH) < birthday.slice(YEAR_LENGTH);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}
