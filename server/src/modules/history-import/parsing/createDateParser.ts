import {memoize, once, uniq} from 'es-toolkit';
import {Info} from 'luxon';
import {LOCALES} from '../../../i18n/locale.js';
import {addDays} from '../../../time/brazilDate.js';
import {deviceTimeSchema} from '../../sync/schemas.js';
import {AmbiguousFileError} from '../errors.js';
import type {DateOrder} from '../schemas.js';
import type {Table} from './parseTable.js';

const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ T]|$)/;
const YEAR_LAST_DATE = /^(\d\d?)[-/.](\d\d?)[-/.](\d\d|\d{4})(?:,? |$)/;
const NAMED_MONTH_DATE = /^(\d\d?)[-/ ]([a-z]{3})[a-zç.]*[-/ ](\d\d|\d{4})$/;
const SPREADSHEET_SERIAL = /^\d{5}$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_COUNT = 12;

const MONTHS_BY_PREFIX = new Map(
  LOCALES.flatMap(locale =>
    Info.months('long', {locale}).map((name, index) => [
      name.slice(0, 3).toLowerCase(),
      index + 1,
    ]),
  ),
);

/** Any cell can be the evidence: IMDb's release dates usually are. */
function inferDateOrder({file, records}: Table): DateOrder {
  const orders = records.flat().flatMap((cell): DateOrder[] => {
    const [, first, second] = YEAR_LAST_DATE.exec(cell) ?? [];
    if (Number(first) > MONTH_COUNT) {
      return ['dayFirst'];
    }
    return Number(second) > MONTH_COUNT ? ['monthFirst'] : [];
  });
  const [order, conflictingOrder] = uniq(orders);
  if (!order || conflictingOrder) {
    throw new AmbiguousFileError(file, 'dateOrder');
  }
  return order;
}

function joinDate(year = '', month = '', day = ''): string {
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns `YYYY-MM-DD` for a known notation, without checking that the date exists. */
function normalizeDate(text: string, getOrder: () => DateOrder): string {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return joinDate(year, month, day);
  }
  const yearLast = YEAR_LAST_DATE.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return first === second || getOrder() === 'dayFirst'
      ? joinDate(year, second, first)
      : joinDate(year, first, second);
  }
  const namedMonth = NAMED_MONTH_DATE.exec(text.toLowerCase());
  if (namedMonth) {
    const [, day, prefix = '', year] = namedMonth;
    return joinDate(year, MONTHS_BY_PREFIX.get(prefix)?.toString(), day);
  }
  return SPREADSHEET_SERIAL.test(text)
    ? addDays(SPREADSHEET_EPOCH, Number(text))
    : text;
}

/** Returns an ISO time in UTC, or undefined for text that is not a date. */
export type DateParser = (text: string) => string | undefined;

export function createDateParser(table: Table): DateParser {
  const getOrder = once(() => table.file.dateOrder ?? inferDateOrder(table));
  return memoize((text: string) => {
    // Noon in UTC is the same date in Brazil and in nearly every other time zone.
    const time = [text, `${normalizeDate(text, getOrder)}T12:00:00Z`].find(
      candidate => deviceTimeSchema.safeParse(candidate).success,
    );
    return time && new Date(time).toISOString();
  });
}
