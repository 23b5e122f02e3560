import type {Locale, LocalizedText} from '../../../i18n/locale.js';
import type {TmdbTranslation} from '../tmdb/resourceSchemas.js';

/** Keyed by language tag, such as `pt-BR`. */
export type TextByLanguage = Record<string, string | null | undefined>;

const NON_LATIN_LETTER_PATTERN = /(?!\p{Script=Latin})\p{Letter}/u;

export function collectTranslations(
  translations: TmdbTranslation[],
  field: keyof TmdbTranslation['data'],
): TextByLanguage {
  return Object.fromEntries(
    translations.map(({iso_639_1, iso_3166_1, data}) => [
      `${iso_639_1}-${iso_3166_1}`,
      data[field],
    ]),
  );
}

/** Returns the text of any regional variant of `language` except pt-PT. */
export function findTextInLanguage(
  texts: TextByLanguage,
  language: string,
): string | undefined {
  const entry = Object.entries(texts).find(
    ([tag, text]) => text && tag !== 'pt-PT' && tag.startsWith(`${language}-`),
  );
  return entry?.[1] ?? undefined;
}

/** Applies the fallbacks pt-BR → English → original and es-MX → es-ES → English → original. */
export function resolveText(
  texts: TextByLanguage,
  originalText: string,
): LocalizedText {
  const en = texts['en-US'] ?? findTextInLanguage(texts, 'en') ?? originalText;
  return {
    pt: texts['pt-BR'] ?? en,
    en,
    es: texts['es-MX'] ?? texts['es-ES'] ?? en,
  };
}

/** Without an English or original text, any supported language stands in; null if there is none. */
export function resolveOptionalText(
  texts: TextByLanguage,
  originalText?: string | null,
): LocalizedText | null {
  const fallbackText =
    originalText ??
    findTextInLanguage(texts, 'en') ??
    texts['pt-BR'] ??
    findTextInLanguage(texts, 'es');
  return fallbackText ? resolveText(texts, fallbackText) : null;
}

const LANGUAGE_TAGS: Record<string, string> = {
  pt: 'pt-BR',
  en: 'en-US',
  es: 'es-MX',
} satisfies Record<Locale, string>;

/**
 * A title keeps its original name in its own language. A "translation" that
 * repeats a non-Latin original is ignored, so that English takes its place.
 */
export function resolveTitleName(
  names: TextByLanguage,
  originalName: string,
  originalLanguage: string,
): LocalizedText {
  const isOriginalLatin = !NON_LATIN_LETTER_PATTERN.test(originalName);
  const usableNames = Object.fromEntries(
    Object.entries(names).filter(
      ([, name]) => isOriginalLatin || name !== originalName,
    ),
  );
  const originalTag = LANGUAGE_TAGS[originalLanguage];
  if (originalTag) {
    usableNames[originalTag] = originalName;
  }
  return resolveText(usableNames, originalName);
}
