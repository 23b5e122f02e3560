const INITIAL_ID = 1_000_000;

let lastId = INITIAL_ID;

export function getNextId(): number {
  return ++lastId;
}

/** Test files share modules, so without a reset a file's ids would depend on the files before it. */
export function resetIdSequence(): void {
  lastId = INITIAL_ID;
}
