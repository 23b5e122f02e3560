import seedrandom from 'seedrandom';

/** Returns the next number in the interval [`minimum`, `maximum`). */
export type RandomGenerator = (minimum: number, maximum: number) => number;

export function createRandomGenerator(seed: string): RandomGenerator {
  const getNextFraction = seedrandom(seed);
  return (minimum, maximum) =>
    minimum + getNextFraction() * (maximum - minimum);
}
