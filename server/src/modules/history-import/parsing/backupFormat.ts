/** The columns of this app's CSV export, normalized as `findHeader` does. */
export const BACKUP_COLUMNS = {
  titleId: 'matine id',
  imdbId: 'imdb id',
  name: 'name',
  year: 'year',
  listedAt: 'watchlist date',
  watchedAt: 'watched date',
  favoritedAt: 'favorite date',
  stars: 'rating',
  firstRatedAt: 'first rating date',
  ratedAt: 'rating date',
  review: 'review',
} as const;

// A spreadsheet in a Brazilian locale splits at semicolons and then ignores the
// file's quotes, so a cell can also start after a separator inside a value.
const FORMULA_START = /(?<=^|[;\t\r\n])(?=[ "]*[=+\-@＝＋－＠]|')/g;
const ESCAPE_CHARACTER = /(?<=^|[;\t\r\n])'/g;

/** Prefixes formulas with an apostrophe. Apostrophes are prefixed too, which makes it reversible. */
export function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START, "'");
}

export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPE_CHARACTER, '');
}
