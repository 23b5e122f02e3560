import {compact, uniq} from 'es-toolkit';
import {APOSTROPHES, normalizeName} from './normalizeName.js';

const SPELLING_SEPARATOR = '|';
const AMPERSAND_WORDS = [' e ', ' and ', ' y '];
const JOINING_PUNCTUATION = /[-.·*]/g;

/** Maps consecutive `numerals` to their digits, and the digits back. */
function mapNumerals(
  firstValue: number,
  numerals: string,
): Map<string, string> {
  return new Map(
    numerals.split(' ').flatMap((numeral, index) => [
      [numeral, String(firstValue + index)],
      [String(firstValue + index), numeral],
    ]),
  );
}

const ROMAN_NUMERALS = mapNumerals(1, 'i ii iii iv v vi vii viii ix x xi xii');
const PORTUGUESE_NUMERALS = mapNumerals(
  2,
  'dois tres quatro cinco seis sete oito nove dez onze doze treze',
);

function swapNumerals(spelling: string): string[] {
  return [
    // The first word is left alone: in "I, Robot" and "X-Men" it is not a number.
    spelling.replace(/(?<= )\S+/g, word => ROMAN_NUMERALS.get(word) ?? word),
    spelling.replace(/\S+/g, word => PORTUGUESE_NUMERALS.get(word) ?? word),
  ];
}

/** Returns the normalized forms in which people type these names, such as "rocky 2" and "spiderman". */
function listSpellings(names: string[]): string[] {
  const variants = names.flatMap(name => [
    name,
    name.replace(APOSTROPHES, ' '),
    name.replace(JOINING_PUNCTUATION, ''),
    ...AMPERSAND_WORDS.map(word => name.replaceAll('&', word)),
  ]);
  const spellings = compact(uniq(variants).map(normalizeName));
  return uniq([...spellings, ...spellings.flatMap(swapNumerals)]);
}

/** Returns the `names` of the document for a title or person with these names. */
export function joinSpellings(names: string[]): string {
  return listSpellings(names).join(SPELLING_SEPARATOR);
}

export function splitSpellings(documentNames: string): string[] {
  return compact(documentNames.split(SPELLING_SEPARATOR));
}

export function listWords(documentNames: string): string[] {
  return documentNames.match(/[^ |]+/g) ?? [];
}

/** Whole names are compared without spaces, so "super man" equals "superman". */
export function listNameKeys(documentNames: string): string[] {
  return splitSpellings(documentNames.replace(/ /g, ''));
}
