/** Binary search: `isMatch` must be false up to some index and true from it on. Returns `end` if it is never true. */
export function findFirstIndex(
  start: number,
  end: number,
  isMatch: (index: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isMatch(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
