const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Spaces and punctuation, except the `%` of names such as "3%". */
const WORD_SEPARATORS = /[\s!-$&-/:-@[-`{-~¡·¿\u2000-\u206f]+/;

/** Returns lowercase words without accents. */
export function splitIntoWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}
