import {compact, uniq} from 'es-toolkit';
import {APOSTROPHES, normalizeName} from './normalizeName.js';

const AMPERSAND_WORDS = [' e ', ' and ', ' y '];
const JOINING_PUNCTUATION = /[-.·*]/g;
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii'.split(' ');
const EQUIVALENT_NUMERALS = new Map(
  ROMAN_NUMERALS.flatMap((roman, index) => [
    [roman, String(index + 1)],
    [String(index + 1), roman],
  ]),
);

/** The first word is left alone: in "I, Robot" and "X-Men" it is not a number. */
function swapNumerals(spelling: string): string {
  return spelling.replace(
    /(?<= )\S+/g,
    word => EQUIVALENT_NUMERALS.get(word) ?? word,
  );
}

/** Returns the normalized forms in which people type these names, such as "rocky 2" and "spiderman". */
export function listSpellings(names: string[]): string[] {
  const variants = names.flatMap(name => [
    name,
    name.replace(APOSTROPHES, ' '),
    name.replace(JOINING_PUNCTUATION, ''),
    ...AMPERSAND_WORDS.map(word => name.replaceAll('&', word)),
  ]);
  const spellings = compact(uniq(variants).map(normalizeName));
  return uniq([...spellings, ...spellings.map(swapNumerals)]);
}
