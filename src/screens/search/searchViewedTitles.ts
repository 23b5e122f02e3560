import type {ViewedTitle} from '@/store/viewedTitlesSlice';
import {getDecade, type SearchFilters} from './searchFilters';
import {splitIntoWords} from './splitIntoWords';

const AMPERSAND_WORDS = ['e', 'and', 'y'];
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x'.split(' ');

/** Each word is joined with those after it, so "homemaranha" and "aranha" both find "Homem-Aranha". */
function listSearchTerms(name: string): string[] {
  const words = splitIntoWords(name);
  return [
    ...words.map((_word, index) => words.slice(index).join('')),
    ...words
      .filter(word => ROMAN_NUMERALS.includes(word))
      .map(numeral => String(ROMAN_NUMERALS.indexOf(numeral) + 1)),
    ...(name.includes('&') ? AMPERSAND_WORDS : []),
  ];
}

function matchesWords(title: ViewedTitle, queryWords: string[]): boolean {
  const terms = [title.name, title.originalName].flatMap(listSearchTerms);
  return queryWords.every(
    word =>
      word === title.year?.toString() ||
      terms.some(term => term.startsWith(word)),
  );
}

function matchesFilters(
  title: ViewedTitle,
  {type, genre, decade, year, country, streamingServiceId}: SearchFilters,
): boolean {
  return (
    (!type || (type === 'drama' ? title.isDrama : title.type === type)) &&
    (!genre || title.genreIds.includes(genre)) &&
    (!decade || (title.year !== null && getDecade(title.year) === decade)) &&
    (!year || title.year === year) &&
    (!country || title.countryCodes.includes(country)) &&
    (!streamingServiceId ||
      streamingServiceId
        .split(',')
        .some(id => title.streamingServiceIds.includes(id)))
  );
}

/** Ignores accents, case and punctuation. An exact name comes first; the rest keep their order. */
export function searchViewedTitles(
  titles: ViewedTitle[],
  query: string,
  filters: SearchFilters,
): ViewedTitle[] {
  const queryWords = splitIntoWords(query);
  if (queryWords.length === 0 && query.trim() !== '') {
    return [];
  }
  const isExactMatch = (title: ViewedTitle): boolean =>
    splitIntoWords(title.name).join('') === queryWords.join('');
  const matches = titles.filter(
    title => matchesFilters(title, filters) && matchesWords(title, queryWords),
  );
  return [
    ...matches.filter(isExactMatch),
    ...matches.filter(title => !isExactMatch(title)),
  ];
}
