import {deburr} from 'es-toolkit';

export const APOSTROPHES = /['’‘`´ʼ]/g;

// These scripts use spaces inconsistently or not at all, so each character is a word.
const UNSPACED_CHARACTER =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/gu;
const NON_ASCII_TEXT = /\P{ASCII}+/gu;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|%/gu;

/** Returns lowercase words without accents or punctuation, separated by single spaces. `%` is a word. */
export function normalizeName(text: string): string {
  const words = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(NON_ASCII_TEXT, deburr)
    .normalize('NFC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTER, '')
    .replace(UNSPACED_CHARACTER, ' $& ')
    .match(WORD);
  return words?.join(' ') ?? '';
}
