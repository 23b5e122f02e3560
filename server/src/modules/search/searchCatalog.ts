import type {Database} from '../../db/database.js';
import type {Locale} from '../../i18n/locale.js';
import {browseTitles} from './browseTitles.js';
import {toFilterTokens} from './filterTokens.js';
import {normalizeName} from './normalizeName.js';
import {promoteFranchisePart} from './promoteFranchisePart.js';
import type {SearchFilters, SearchRequest, SearchResults} from './schemas.js';
import {searchMisspelledPeople, searchPeople} from './searchPeople.js';
import {searchTitles} from './searchTitles.js';
import {isStopWord} from './stopWords.js';

const NO_RESULTS: SearchResults = {items: [], people: [], nextCursor: null};

async function searchWithoutLastWord(
  database: Database,
  locale: Locale,
  phrase: string,
  filters: SearchFilters,
): Promise<SearchResults> {
  const leadingWords = phrase.split(' ');
  const droppedWord = leadingWords.pop() ?? '';
  const lastWord = leadingWords.at(-1);
  if (!lastWord || isStopWord(lastWord)) {
    return NO_RESULTS;
  }
  const {page} = searchTitles(database, locale, {
    phrase: leadingWords.join(' '),
    filters,
  });
  return {
    items: await promoteFranchisePart(database, page.items, droppedWord),
    people: [],
    nextCursor: page.nextCursor,
  };
}

/** With no match, tries a misspelled person's name, and then the query without its last word. */
export async function searchCatalog(
  database: Database,
  locale: Locale,
  {query, sort, cursor, ...filters}: SearchRequest,
): Promise<SearchResults> {
  if (!query) {
    const page = await browseTitles(database, locale, {
      sort,
      cursor,
      ...filters,
    });
    return {...page, people: []};
  }
  const phrase = normalizeName(query);
  if (!phrase) {
    return NO_RESULTS;
  }

  const {page, corrections} = searchTitles(database, locale, {
    phrase,
    filters,
    cursor,
  });
  const includesPeople = !cursor && toFilterTokens(filters).length === 0;
  const people = includesPeople
    ? searchPeople(database, [phrase, ...corrections])
    : [];
  if (cursor || page.items.length > 0 || people.length > 0) {
    return {...page, people};
  }
  const similarPeople = includesPeople
    ? searchMisspelledPeople(database, phrase)
    : [];
  return similarPeople.length > 0
    ? {...page, people: similarPeople}
    : searchWithoutLastWord(database, locale, phrase, filters);
}
