import {rootReducer, type RootState} from './rootReducer';

/** Raise this, and convert older values in `deserializeSlice`, when a persisted slice changes shape. */
const FORMAT_VERSION = 1;

export const STORAGE_KEY_PREFIX = 'state/';

export function serializeSlice(state: unknown): string {
  return JSON.stringify({formatVersion: FORMAT_VERSION, state});
}

function hasSameShape(state: unknown, initialState: object): boolean {
  return (
    typeof state === 'object' &&
    state !== null &&
    Array.isArray(state) === Array.isArray(initialState) &&
    Object.keys(initialState).every(key => key in state)
  );
}

/** Returns undefined for a damaged value, so that this slice alone starts from its initial state. */
export function deserializeSlice(
  storedValue: string,
  sliceName: string,
): unknown {
  const initialState = rootReducer(undefined, {type: 'initialize'});
  try {
    const {state} = JSON.parse(storedValue);
    return hasSameShape(state, initialState[sliceName as keyof RootState])
      ? state
      : undefined;
  } catch {
    return undefined;
  }
}
