import {DateTime, Settings} from 'luxon';

Settings.throwOnInvalid = true;
declare module 'luxon' {
  interface TSSettings {
    throwOnInvalid: true;
  }
}

export const BRAZIL_TIME_ZONE = 'America/Sao_Paulo';

/** A calendar date without a time, as `YYYY-MM-DD`. */
export type IsoDate = string;

export function toBrazilTime(instant: Date): DateTime {
  return DateTime.fromJSDate(instant, {zone: BRAZIL_TIME_ZONE});
}

export function toBrazilDate(instant: Date): IsoDate {
  return toBrazilTime(instant).toISODate();
}

export function parseIsoDate(date: IsoDate): DateTime {
  return DateTime.fromISO(date, {zone: 'utc'});
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseIsoDate(date).plus({days: dayCount}).toISODate();
}

export function subtractDays(instant: Date, dayCount: number): Date {
  return toBrazilTime(instant).minus({days: dayCount}).toJSDate();
}

/** Returns the Monday and the Sunday of the week that contains `date`. */
export function getWeekRange(date: IsoDate): {
  startDate: IsoDate;
  endDate: IsoDate;
} {
  const startDate = parseIsoDate(date).startOf('week').toISODate();
  return {startDate, endDate: addDays(startDate, 6)};
}
