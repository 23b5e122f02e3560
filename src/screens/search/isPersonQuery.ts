import {splitIntoWords} from './splitIntoWords';

/**
 * True when `query` has a whole word of the best person's name and does not
 * begin the best title's name.
 */
export function isPersonQuery(
  query: string,
  personName: string,
  titleName: string,
): boolean {
  const queryWords = splitIntoWords(query);
  return (
    splitIntoWords(personName).some(word => queryWords.includes(word)) &&
    !splitIntoWords(titleName).join(' ').startsWith(queryWords.join(' '))
  );
}
