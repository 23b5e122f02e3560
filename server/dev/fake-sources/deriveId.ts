import {createHash} from 'node:crypto';

/** Above every real TMDB and Wikidata id. */
const MIN_DERIVED_ID = 900_000_000;
const DERIVED_ID_COUNT = 1_000_000_000;

/** Returns a stable 32-bit id for `name`. */
export function deriveId(name: string): number {
  return (
    MIN_DERIVED_ID +
    (createHash('sha256').update(name).digest().readUInt32BE() %
      DERIVED_ID_COUNT)
  );
}
