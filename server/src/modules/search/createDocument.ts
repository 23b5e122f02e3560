import {range, uniq} from 'es-toolkit';
import type {titleDocuments} from '../../db/schema/search.js';
import {getTier} from './getTier.js';
import {listSpellings} from './listSpellings.js';
import {removeLeadingArticle} from './stopWords.js';
import {
  MAX_STORED_PREFIX_LENGTH,
  quoteToken,
  toNameToken,
  toPrefixToken,
  toTypoTokens,
} from './tokens.js';

type SearchDocument = Omit<typeof titleDocuments.$inferSelect, 'id'>;

function toWordTokens(word: string): string[] {
  const prefixes = range(MAX_STORED_PREFIX_LENGTH).map(index =>
    word.slice(0, index + 1),
  );
  return [word, ...prefixes.map(toPrefixToken), ...toTypoTokens(word)];
}

/** Lets "starwars" and "divertidamente" find the sequels too. */
function joinFirstWords(spelling: string): string {
  return removeLeadingArticle(spelling).split(' ', 2).join('');
}

export function createDocument(
  names: string[],
  fame: number,
  filterTokens: string[] = [],
): SearchDocument {
  const spellings = listSpellings(names);
  const words = uniq(spellings.flatMap(spelling => spelling.split(' ')));
  const tokens = uniq([
    ...words.flatMap(toWordTokens),
    ...spellings.map(joinFirstWords),
    ...spellings.map(toNameToken),
    ...filterTokens,
  ]);
  const rankedSpellings = uniq([
    ...spellings,
    ...spellings.map(removeLeadingArticle),
  ]);
  return {
    fame,
    tier: getTier(fame),
    names: `| ${rankedSpellings.join(' | ')} |`,
    tokens: tokens.map(quoteToken).join(' '),
  };
}
