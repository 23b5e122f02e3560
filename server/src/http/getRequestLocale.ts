import type {Request} from 'express';
import {DEFAULT_LOCALE, LOCALES, type Locale} from '../i18n/locale.js';

export function getRequestLocale(request: Request): Locale {
  const acceptedLocale = request.acceptsLanguages(...LOCALES);
  return LOCALES.find(locale => locale === acceptedLocale) ?? DEFAULT_LOCALE;
}
