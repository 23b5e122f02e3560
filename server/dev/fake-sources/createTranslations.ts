import {LOCALES, type Locale} from '../../src/i18n/locale.js';

const COUNTRY_CODES = {pt: 'BR', en: 'US', es: 'MX'};

/** Builds TMDB's `translations` key. */
export function createTranslations(getData: (locale: Locale) => object): {
  translations: object[];
} {
  return {
    translations: LOCALES.map(locale => ({
      iso_639_1: locale,
      iso_3166_1: COUNTRY_CODES[locale],
      data: getData(locale),
    })),
  };
}
