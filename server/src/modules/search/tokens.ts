import {range} from 'es-toolkit';
import type {SearchFilters} from './schemas.js';

// A token's first character marks its kind, so that no kind matches another.

/** Short prefixes begin too many words for `tsquery` to expand, so they are stored. */
export const MAX_STORED_PREFIX_LENGTH = 4;
export const ONE_TYPO_MIN_LENGTH = 4;
export const TWO_TYPOS_MIN_LENGTH = 8;
const TYPO_PREFIX_LENGTH = 6;
/** PostgreSQL refuses a token of 2 KB. */
const MAX_TOKEN_LENGTH = 200;

export function toPrefixToken(prefix: string): string {
  return `*${prefix}`;
}

export function toNameToken(spelling: string): string {
  return `=${spelling.replaceAll(' ', '')}`;
}

export function toFilterTokens(filters: {
  [Name in keyof SearchFilters]: SearchFilters[Name] | null;
}): string[] {
  return Object.entries(filters)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `#${name}:${value}`);
}

/** A title matches `filters` when it has at least one token of every group. */
export function toFilterTokenGroups({
  streamingServiceId,
  ...otherFilters
}: SearchFilters): string[][] {
  const groups = toFilterTokens(otherFilters).map(token => [token]);
  const serviceTokens = streamingServiceId
    ?.split(',')
    .flatMap(id => toFilterTokens({streamingServiceId: id}));
  return serviceTokens ? [...groups, serviceTokens] : groups;
}

/**
 * A word and its misspelling share at least one of these tokens. Prefixes that
 * differ by one typo are equal after one deletion from each; a long word with
 * two typos in its prefix still has its first letter and its ending.
 */
export function toTypoTokens(word: string): string[] {
  if (word.length < ONE_TYPO_MIN_LENGTH || isNumeric(word)) {
    return [];
  }
  const prefix = word.slice(0, TYPO_PREFIX_LENGTH);
  const keys = range(prefix.length).map(
    index => prefix.slice(0, index) + prefix.slice(index + 1),
  );
  if (word.length < TYPO_PREFIX_LENGTH) {
    keys.push(word);
  }
  if (word.length >= TWO_TYPOS_MIN_LENGTH) {
    keys.push(`${word[0]}-${word.slice(-3)}`);
  }
  return keys.map(key => `~${key}`);
}

export function isNumeric(word: string): boolean {
  return /^\d+$/.test(word);
}

/** Quotes a token for a `tsvector` or `tsquery` literal. */
export function quoteToken(token: string): string {
  return `'${token.slice(0, MAX_TOKEN_LENGTH).toWellFormed().replace(/['\\]/g, '$&$&')}'`;
}
