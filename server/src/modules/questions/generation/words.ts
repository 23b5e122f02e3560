import {normalizeName} from '../../search/normalizeName.js';

const MIN_KEYWORD_LENGTH = 3;
const NON_LATIN_LETTER = /(?!\p{Script=Latin})\p{L}/u;

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

const STOP_WORDS = createWordSet(`
  the and for with from that this you your not are who his its
  uma dos das nos nas que com para por sem nao seu sua pelo pela como mais
  los las del una con sin sus
`);

export function listWords(text: string): string[] {
  return normalizeName(text).split(' ').filter(Boolean);
}

export function listKeywords(text: string): string[] {
  return listWords(text).filter(
    word => word.length >= MIN_KEYWORD_LENGTH && !STOP_WORDS.has(word),
  );
}

/** TMDB leaves some names in their original script, which most players cannot read. */
export function isLatinScript(text: string): boolean {
  return !NON_LATIN_LETTER.test(text);
}
