import {LRUCache} from 'lru-cache';
import {normalizeName} from '../../search/normalizeName.js';

const MIN_KEYWORD_LENGTH = 3;
const WORD_CACHE_SIZE = 20_000;
const NON_LATIN_LETTER = /(?!\p{Script=Latin})\p{L}/u;

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

const STOP_WORDS = createWordSet(`
  the and for with from that this you your not are who his its
  uma dos das nos nas que com para por sem nao seu sua pelo pela como mais
  los las del una con sin sus
`);

const normalizedWords = new LRUCache<string, string>({max: WORD_CACHE_SIZE});

function normalizeWord(word: string): string {
  let normalizedWord = normalizedWords.get(word);
  if (normalizedWord === undefined) {
    normalizedWord = normalizeName(word);
    normalizedWords.set(word, normalizedWord);
  }
  return normalizedWord;
}

/** Equals `normalizeName(text)`, and caches each word, because prompts and labels keep repeating them. */
export function normalizeText(text: string): string {
  return text.split(' ').map(normalizeWord).filter(Boolean).join(' ');
}

export function listWords(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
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
