import {uniqBy} from 'es-toolkit';
import {splitTrailingYear} from './splitTrailingYear.js';
import {listRequiredWords} from './stopWords.js';

const REMOVED_STOP_WORDS_WEIGHT = 0.1;

interface Interpretation {
  text: string;
  year: number | null;
  weight: number;
}

/** "blade runner 2049" is a name and "matrix 1999" is a name and a year, so a search tries each reading. */
export function listInterpretations(
  phrase: string,
  weight: number,
): Interpretation[] {
  return uniqBy(
    [
      {text: phrase, year: null, weight},
      {...splitTrailingYear(phrase), weight},
      // "shrek 1" means the first movie, whose name has no number.
      {text: phrase.replace(/ 1$/, ''), year: null, weight},
      {
        text: listRequiredWords(phrase).join(' '),
        year: null,
        weight: weight * REMOVED_STOP_WORDS_WEIGHT,
      },
    ],
    ({text}) => text,
  );
}
