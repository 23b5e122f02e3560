import {uniq} from 'es-toolkit';
import {MAX_STORED_PREFIX_LENGTH, quoteToken, toPrefixToken} from './tokens.js';

export function matchAll(terms: string[]): string {
  return `(${uniq(terms).join(' & ')})`;
}

export function matchAny(terms: string[]): string {
  return `(${uniq(terms).join(' | ')})`;
}

export function matchPrefix(prefix: string): string {
  return prefix.length <= MAX_STORED_PREFIX_LENGTH
    ? quoteToken(toPrefixToken(prefix))
    : `${quoteToken(prefix)}:*`;
}
