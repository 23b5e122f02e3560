import {memoize} from 'es-toolkit';
import type {Locale} from '../../../i18n/locale.js';

// Constructing an `Intl` formatter takes longer than a title's query does.
const getAmountFormat = memoize(
  (locale: Locale) =>
    new Intl.NumberFormat(locale, {
      notation: 'compact',
      compactDisplay: 'long',
    }),
);

/** Returns text such as "US$ 63 milhões"; the `currency` style has no long compact form. */
export function formatDollars(amount: number, locale: Locale): string {
  const symbol = locale === 'en' ? 'US$' : 'US$ ';
  return symbol + getAmountFormat(locale).format(amount);
}
