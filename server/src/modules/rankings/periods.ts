import {DateTime} from 'luxon';
import {BRAZIL_TIME_ZONE, toBrazilTime} from '../../time/brazilDate.js';

const GLOBAL_PERIOD = 'global';
const MONTH_PATTERN = /^2\d{3}-(0[1-9]|1[0-2])$/;
const WEEK_PATTERN = /^(2\d{3})-W(0[1-9]|[1-5]\d)$/;

export const PERIOD_TYPES = ['global', 'weekly', 'monthly'] as const;

export type PeriodType = (typeof PERIOD_TYPES)[number];

/** Returns the keys of the three periods that contain `instant`. */
export function getPeriodKeys(instant: Date): Record<PeriodType, string> {
  const time = toBrazilTime(instant);
  return {
    global: GLOBAL_PERIOD,
    weekly: time.toISOWeekDate().slice(0, 'YYYY-Www'.length),
    monthly: time.toISODate().slice(0, 'YYYY-MM'.length),
  };
}

function isPeriodType(period: string): period is PeriodType {
  return PERIOD_TYPES.some(type => type === period);
}

function isWeekKey(period: string): boolean {
  const [, year, week] = WEEK_PATTERN.exec(period) ?? [];
  // 4 January is always in the first ISO week of its year.
  return (
    year !== undefined &&
    Number(week) <= DateTime.utc(Number(year), 1, 4).weeksInWeekYear
  );
}

export function isValidPeriod(period: string): boolean {
  return (
    isPeriodType(period) || MONTH_PATTERN.test(period) || isWeekKey(period)
  );
}

/** Maps a period type to its current key; a key maps to itself. */
export function resolvePeriodKey(period: string, now: Date): string {
  return isPeriodType(period) ? getPeriodKeys(now)[period] : period;
}

/** Returns the first instant after the period, or null for the global period. */
export function getPeriodEnd(periodKey: string): Date | null {
  if (periodKey === GLOBAL_PERIOD) {
    return null;
  }
  return DateTime.fromISO(periodKey, {zone: BRAZIL_TIME_ZONE})
    .plus(MONTH_PATTERN.test(periodKey) ? {months: 1} : {weeks: 1})
    .toJSDate();
}
