import {range} from 'es-toolkit';
import {findPostings} from '../memory-index/invertedIndex.js';
import {listRequiredWords} from '../stopWords.js';
import type {FilteredIndex} from './filterIndex.js';

const CANDIDATE_LIMIT = 40;

function hasAdjacentWords(index: FilteredIndex, words: string[]): boolean {
  return index
    .findPositions(
      words.map(word => findPostings(index.words, word)),
      {limit: CANDIDATE_LIMIT},
    )
    .some(position =>
      index.getDocument(position).names.includes(words.join(' ')),
    );
}

/** Reads "starwars" as "star wars" if a name has those two words, which finds the sequels too. */
export function splitJoinedWords(
  index: FilteredIndex,
  phrase: string,
): string[] {
  const [word = ''] = listRequiredWords(phrase);
  return range(1, word.length).flatMap(length => {
    const parts = [word.slice(0, length), word.slice(length)];
    return hasAdjacentWords(index, parts)
      ? phrase.replace(word, parts.join(' '))
      : [];
  });
}
