const TRAILING_YEAR = / ((?:18|19|20)\d\d)$/;

export function splitTrailingYear(phrase: string): {
  text: string;
  year?: number;
} {
  const year = phrase.match(TRAILING_YEAR)?.[1];
  return {
    text: phrase.replace(TRAILING_YEAR, ''),
    year: year ? Number(year) : undefined,
  };
}
