import {range, uniq} from 'es-toolkit';
import {TIER_MIN_FAMES, type titleDocuments} from '../../db/schema/search.js';
import {listSpellings} from './listSpellings.js';
import {
  MAX_STORED_PREFIX_LENGTH,
  quoteToken,
  toNameToken,
  toPrefixToken,
  toTypoTokens,
} from './tokens.js';

const LEADING_ARTICLE = /^(o|a|os|as|um|uma|the|an|el|la|los|las|un|una) /;

type SearchDocument = Omit<typeof titleDocuments.$inferSelect, 'id'>;

function toWordTokens(word: string): string[] {
  const prefixes = range(MAX_STORED_PREFIX_LENGTH).map(index =>
    word.slice(0, index + 1),
  );
  return [word, ...prefixes.map(toPrefixToken), ...toTypoTokens(word)];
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
    ...spellings.map(toNameToken),
    ...filterTokens,
  ]);
  const rankedSpellings = uniq([
    ...spellings,
    ...spellings.map(spelling => spelling.replace(LEADING_ARTICLE, '')),
  ]);
  return {
    fame,
    tier: TIER_MIN_FAMES.findIndex(minFame => fame >= minFame),
    names: `| ${rankedSpellings.join(' | ')} |`,
    tokens: tokens.map(quoteToken).join(' '),
  };
}
