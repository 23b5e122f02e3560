import {getLocales} from 'expo-localization';
import type {Locale} from '@/services/api/generated/api';

export const LOCALES: Locale[] = ['pt', 'en', 'es'];

/** The device's language subtag when the app has that language, else Portuguese. */
export function getDeviceLocale(): Locale {
  const {languageCode} = getLocales()[0];
  return LOCALES.find(locale => locale === languageCode) ?? 'pt';
}
