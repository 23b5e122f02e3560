import type {Database} from '../../db/database.js';
import type {Locale} from '../../i18n/locale.js';
import {normalizeName} from './normalizeName.js';
import {promoteFranchisePart} from './promoteFranchisePart.js';
import type {SearchRequest, SearchResults} from './schemas.js';
import {searchPeople} from './searchPeople.js';
import {searchTitles} from './searchTitles.js';
import {isStopWord} from './stopWords.js';
import {toFilterTokens} from './filterTokens.js';

/** With no match, tries a misspelled person's name, and then the query without its last word. */
export async function searchCatalog(
  database: Database,
  locale: Locale,
  request: SearchRequest,
): Promise<SearchResults> {
  const {query = '', sort, cursor, ...filters} = request;
  const phrase = normalizeName(query);
  const includesPeople =
    phrase !== '' && !cursor && toFilterTokens(filters).length === 0;

  const page = await searchTitles(database, locale, request);
  const people = includesPeople ? searchPeople(database, phrase) : [];
  if (cursor || page.items.length > 0 || people.length > 0) {
    return {...page, people};
  }

  const similarPeople = includesPeople
    ? searchPeople(database, phrase, {allowsTypos: true})
    : [];
  const leadingWords = phrase.split(' ');
  const droppedWord = leadingWords.pop() ?? '';
  const lastWord = leadingWords.at(-1);
  if (similarPeople.length > 0 || !lastWord || isStopWord(lastWord)) {
    return {...page, people: similarPeople};
  }
  const {items, nextCursor} = await searchTitles(database, locale, {
    ...filters,
    query: leadingWords.join(' '),
  });
  return {
    items: await promoteFranchisePart(database, items, droppedWord),
    nextCursor,
    people: [],
  };
}
