import type {SearchDocument} from '../memory-index/createDocumentStore.js';
import {splitSpellings} from '../spellings.js';
import {removeLeadingArticle} from '../stopWords.js';

/** Lets the kind of match order the documents that have no votes. */
const BASE_FAME = 2;
const MATCH_WEIGHTS = {
  wholeName: 1000,
  firstWords: 40,
  namePrefix: 20,
  innerWords: 10,
  innerPrefix: 4,
  scatteredWords: 1,
};

export interface WeightedText {
  text: string;
  weight: number;
}

/** Returns the ways in which `| first name | second name |` can contain `text`. */
function listPatterns({text, weight}: WeightedText): WeightedText[] {
  return [
    {text: `| ${text} |`, weight: weight * MATCH_WEIGHTS.wholeName},
    {text: `| ${text} `, weight: weight * MATCH_WEIGHTS.firstWords},
    {text: `| ${text}`, weight: weight * MATCH_WEIGHTS.namePrefix},
    {text: ` ${text} `, weight: weight * MATCH_WEIGHTS.innerWords},
    {text: ` ${text}`, weight: weight * MATCH_WEIGHTS.innerPrefix},
    {text: '', weight: weight * MATCH_WEIGHTS.scatteredWords},
  ];
}

/** A document's score is its fame times the weight of its best match with any of `phrases`. */
export function createScorer(
  phrases: WeightedText[],
): (document: SearchDocument) => number {
  const patterns = phrases
    .flatMap(listPatterns)
    .sort((first, second) => second.weight - first.weight);
  return document => {
    const spellings = splitSpellings(document.names);
    const names = `| ${[...spellings, ...spellings.map(removeLeadingArticle)].join(' | ')} |`;
    const bestMatch = patterns.find(({text}) => names.includes(text));
    return (document.fame + BASE_FAME) * (bestMatch?.weight ?? 0);
  };
}
