const ARTICLES = 'o a os as um uma the an el la los las un una'.split(' ');
const CONNECTIVES =
  'de do da dos das e em no na nos nas ao para pra pro of and in to for on del y en'.split(
    ' ',
  );
const STOP_WORDS = new Set([
  ...ARTICLES,
  ...CONNECTIVES,
  'filme',
  'serie',
  'dorama',
]);
const LEADING_ARTICLE = new RegExp(`^(${ARTICLES.join('|')}) `);
const SELECTIVE_WORD_MIN_LENGTH = 4;

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function removeLeadingArticle(phrase: string): string {
  return phrase.replace(LEADING_ARTICLE, '');
}

/**
 * People misremember stop words ("o titanic", "de volta pro futuro"), so a name
 * need not have them. The last word stays because it may be unfinished.
 */
export function listRequiredWords(phrase: string): string[] {
  const words = phrase.split(' ');
  const requiredWords = words.filter(
    (word, index) => index === words.length - 1 || !isStopWord(word),
  );
  return requiredWords.some(word => word.length >= SELECTIVE_WORD_MIN_LENGTH)
    ? requiredWords
    : words;
}
