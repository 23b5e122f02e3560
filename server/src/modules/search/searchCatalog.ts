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

/** Beside corrected titles, a less famous person with a similar name is a coincidence. */
const FAMOUS_PERSON_MIN_FAME = 200;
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

  const {page, isCorrected} = searchTitles(database, locale, {
    phrase,
    filters,
    cursor,
  });
  const hasTitles = page.items.length > 0;
  const includesPeople = !cursor && toFilterTokens(filters).length === 0;
  let people = includesPeople ? searchPeople(database, [phrase]) : [];
  if (includesPeople && people.length === 0 && (isCorrected || !hasTitles)) {
    people = searchMisspelledPeople(
      database,
      phrase,
      hasTitles ? FAMOUS_PERSON_MIN_FAME : 0,
    );
  }
  return cursor || hasTitles || people.length > 0
    ? {...page, people}
    : searchWithoutLastWord(database, locale, phrase, filters);
}
