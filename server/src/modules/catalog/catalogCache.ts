import {randomUUID} from 'node:crypto';
import {LRUCache} from 'lru-cache';
import type {Database} from '../../db/database.js';
import type {RequestContext} from '../../http/defineRoute.js';

const CACHE_INTERVAL_MS = 60_000;
const MAX_ENTRY_COUNT = 30;

/** Has no user, because a cached value is served to every user. */
export type CatalogContext = Pick<
  RequestContext,
  'database' | 'locale' | 'now'
>;

type CatalogReader<Value> = (context: CatalogContext) => Promise<Value>;

const keyPrefixes = new WeakMap<Database, string>();

function createCacheKey({database, locale, now}: CatalogContext): string {
  const keyPrefix = keyPrefixes.get(database) ?? randomUUID();
  keyPrefixes.set(database, keyPrefix);
  const intervalIndex = Math.floor(now.getTime() / CACHE_INTERVAL_MS);
  return `${keyPrefix}:${intervalIndex}:${locale}`;
}

/** Affects this process only; other instances reload within `CACHE_INTERVAL_MS`. */
export function invalidateCatalogCache(database: Database): void {
  keyPrefixes.delete(database);
}

/**
 * Caches `readValue` per database and locale until the clock's next whole
 * minute, so that no value outlives its Brazil date.
 */
export function cacheCatalogReader<Value extends object>(
  readValue: CatalogReader<Value>,
): CatalogReader<Value> {
  const cache = new LRUCache<string, Value, CatalogContext>({
    max: MAX_ENTRY_COUNT,
    fetchMethod: (_key, _staleValue, {context}) => readValue(context),
  });
  return context => cache.forceFetch(createCacheKey(context), {context});
}
