import type {Locale} from '../../../i18n/locale.js';
import {getRegionNames} from '../countries.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** `Intl` cannot list its regions, so every two-letter code is looked up. */
const COUNTRY_CODES_BY_ENGLISH_NAME = new Map([
  ...LETTERS.flatMap(first => LETTERS.map(second => first + second))
    .map(code => [getRegionNames('en').of(code), code] as const)
    .filter(([name, code]) => name !== code),
  ['USA', 'US'],
  ['U.S.', 'US'],
  ['UK', 'GB'],
  ['Turkey', 'TR'],
  ['Czech Republic', 'CZ'],
]);

/** Translates the country that ends TMDB's free text, such as "Recife, Pernambuco, Brazil". Any other text is kept. */
export function localizeBirthplace(birthplace: string, locale: Locale): string {
  return birthplace.replace(/[^,\s][^,]*$/, countryName => {
    const code = COUNTRY_CODES_BY_ENGLISH_NAME.get(countryName.trimEnd());
    return (code && getRegionNames(locale).of(code)) ?? countryName;
  });
}
