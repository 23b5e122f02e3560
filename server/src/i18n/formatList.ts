import {memoize} from 'es-toolkit';
import type {Locale} from './locale.js';

const getListFormat = memoize((locale: Locale) => new Intl.ListFormat(locale));

export function formatList(items: string[], locale: Locale): string {
  return getListFormat(locale).format(items);
}
