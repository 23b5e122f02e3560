import type {Database} from '../src/db/database.js';
import {indexTitles} from '../src/modules/search/indexTitles.js';
import {refreshSearchIndex} from '../src/modules/search/memory-index/searchIndex.js';
import type {
  SearchRequest,
  SearchResults,
} from '../src/modules/search/schemas.js';
import {insertTitle} from './catalogFactories.js';
import type {TestServer} from './testServer.js';

/** Inserts a searchable title and returns its id. */
export async function insertIndexedTitle(
  database: Database,
  overrides: Parameters<typeof insertTitle>[1] = {},
): Promise<string> {
  const titleId = await insertTitle(database, overrides);
  await indexTitles(database, [titleId]);
  await refreshSearchIndex(database);
  return titleId;
}

/** Returns every page of `GET /search`, from a current index. */
export async function requestSearchPages(
  server: TestServer,
  request: SearchRequest,
  locale = 'pt',
): Promise<SearchResults[]> {
  await refreshSearchIndex(server.database);
  const {api} = await server.signIn();
  const pages: SearchResults[] = [];
  do {
    const response = await api
      .get('/search')
      .set('Accept-Language', locale)
      .query({...request, cursor: pages.at(-1)?.nextCursor})
      .expect(200);
    pages.push(response.body);
  } while (pages.at(-1)?.nextCursor);
  return pages;
}

export async function searchTitleNames(
  server: TestServer,
  request: SearchRequest,
  locale?: string,
): Promise<string[]> {
  const pages = await requestSearchPages(server, request, locale);
  return pages.flatMap(page => page.items.map(item => item.name));
}
