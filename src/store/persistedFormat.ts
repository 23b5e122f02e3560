/** Raise this, and convert older values in `deserializeSlice`, when a persisted slice changes shape. */
const FORMAT_VERSION = 1;

export const STORAGE_KEY_PREFIX = 'state/';

export function serializeSlice(state: unknown): string {
  return JSON.stringify({formatVersion: FORMAT_VERSION, state});
}

/** Returns undefined for a damaged value, so that this slice alone starts from its initial state. */
export function deserializeSlice(storedValue: string): unknown {
  try {
    return JSON.parse(storedValue).state;
  } catch {
    return undefined;
  }
}
