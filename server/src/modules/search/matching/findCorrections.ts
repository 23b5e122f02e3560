import {compact, orderBy, sumBy, uniq} from 'es-toolkit';
import {listWords} from '../spellings.js';
import {listRequiredWords} from '../stopWords.js';
import {createScorer} from './createScorer.js';
import {createWordCorrector} from './createWordCorrector.js';
import type {FilteredIndex} from './filterIndex.js';
import {listTypoBudgets, type TypedWord} from './listTypoBudgets.js';
import {splitTrailingYear} from './splitTrailingYear.js';

const CANDIDATE_LIMIT = 40;
export const MAX_CORRECTION_COUNT = 3;
const WEIGHT_PER_TYPO = 0.01;

/** Returns `text` as each similar name spells it, best first. */
function listCorrectedTexts(
  index: FilteredIndex,
  text: string,
  typedWords: TypedWord[],
  minFame: number,
): string[] {
  const correctors = typedWords.map(word => createWordCorrector(index, word));
  const corrections = index
    .findPositions(
      correctors.map(corrector => corrector.postings),
      {limit: CANDIDATE_LIMIT},
    )
    .map(index.getDocument)
    .filter(document => document.fame >= minFame)
    .flatMap(document => {
      const nameWords = listWords(document.names);
      const correctedWords = correctors.map(({correctWord}) =>
        correctWord(nameWords),
      );
      const typoCount = sumBy(correctedWords, word => word.typoCount);
      if (typoCount === 0) {
        return [];
      }
      const correctedText = text.replace(
        /\S+/g,
        word =>
          correctedWords[typedWords.findIndex(typed => typed.text === word)]
            ?.word ?? word,
      );
      const scoreDocument = createScorer([
        {text: correctedText, weight: WEIGHT_PER_TYPO ** typoCount},
      ]);
      return {correctedText, score: scoreDocument(document)};
    });
  return uniq(
    orderBy(corrections, ['score'], ['desc']).map(
      correction => correction.correctedText,
    ),
  );
}

/** Returns the phrases that `phrase` is most likely a misspelling of, taken from names of at least `minFame`. */
export function findCorrections(
  index: FilteredIndex,
  phrase: string,
  minFame = 0,
): string[] {
  const {text, year} = splitTrailingYear(phrase);
  for (const typedWords of listTypoBudgets(index, listRequiredWords(text))) {
    const correctedTexts = listCorrectedTexts(index, text, typedWords, minFame);
    if (correctedTexts.length > 0) {
      return correctedTexts
        .slice(0, MAX_CORRECTION_COUNT)
        .map(correctedText => compact([correctedText, year]).join(' '));
    }
  }
  return [];
}
