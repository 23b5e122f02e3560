import {memoize} from 'es-toolkit';
import {z} from 'zod';
import type {Locale, LocalizedText} from '../../i18n/locale.js';

export const countrySchema = z
  .object({code: z.string().describe('ISO 3166-1 alpha-2.'), name: z.string()})
  .meta({id: 'Country'});

type Country = z.infer<typeof countrySchema>;

/** TMDB's codes for former countries, which `Intl` omits or maps to a successor. */
const FORMER_COUNTRY_NAMES: Record<string, LocalizedText> = {
  SU: {pt: 'União Soviética', en: 'Soviet Union', es: 'Unión Soviética'},
  YU: {pt: 'Iugoslávia', en: 'Yugoslavia', es: 'Yugoslavia'},
  XC: {pt: 'Tchecoslováquia', en: 'Czechoslovakia', es: 'Checoslovaquia'},
  XG: {pt: 'Alemanha Oriental', en: 'East Germany', es: 'Alemania Oriental'},
  CS: {
    pt: 'Sérvia e Montenegro',
    en: 'Serbia and Montenegro',
    es: 'Serbia y Montenegro',
  },
};

/** `Intl.DisplayNames` throws on a code of any other form. */
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

export const getRegionNames = memoize(
  (locale: Locale) => new Intl.DisplayNames(locale, {type: 'region'}),
);

export function toCountry(code: string, locale: Locale): Country {
  const name = COUNTRY_CODE_PATTERN.test(code)
    ? (FORMER_COUNTRY_NAMES[code]?.[locale] ?? getRegionNames(locale).of(code))
    : code;
  return {code, name: name ?? code};
}
