import {uniq} from 'es-toolkit';
import type {SearchFilters} from './schemas.js';
import {
  MAX_STORED_PREFIX_LENGTH,
  quoteToken,
  toFilterTokenGroups,
  toPrefixToken,
} from './tokens.js';

export function matchAll(terms: string[]): string {
  return `(${uniq(terms).join(' & ')})`;
}

export function matchAny(terms: string[]): string {
  return `(${uniq(terms).join(' | ')})`;
}

export function toFilterTerms(filters: SearchFilters): string[] {
  return toFilterTokenGroups(filters).map(tokens =>
    matchAny(tokens.map(quoteToken)),
  );
}

export function matchPrefix(prefix: string): string {
  return prefix.length <= MAX_STORED_PREFIX_LENGTH
    ? quoteToken(toPrefixToken(prefix))
    : `${quoteToken(prefix)}:*`;
}
