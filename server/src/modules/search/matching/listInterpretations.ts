import {uniqBy} from 'es-toolkit';
import type {WeightedText} from './createScorer.js';
import {splitTrailingYear} from './splitTrailingYear.js';
import {listRequiredWords} from '../stopWords.js';

const REMOVED_STOP_WORDS_WEIGHT = 0.1;

export interface Interpretation extends WeightedText {
  year?: number;
}

/** "blade runner 2049" is a name and "matrix 1999" is a name and a year, so a search tries each reading. */
export function listInterpretations(
  phrase: string,
  weight: number,
): Interpretation[] {
  return uniqBy(
    [
      {text: phrase, weight},
      {...splitTrailingYear(phrase), weight},
      // "shrek 1" means the first movie, whose name has no number.
      {text: phrase.replace(/ 1$/, ''), weight},
      {
        text: listRequiredWords(phrase).join(' '),
        weight: weight * REMOVED_STOP_WORDS_WEIGHT,
      },
    ],
    ({text}) => text,
  );
}
