import {defineRoute, type Route} from '../../http/defineRoute.js';
import {searchRequestSchema, searchResultsSchema} from './schemas.js';
import {searchCatalog} from './searchCatalog.js';

export const searchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/search',
    operationId: 'searchCatalog',
    summary:
      'Finds titles and people by name, or lists titles when there is no query',
    query: searchRequestSchema,
    response: searchResultsSchema,
    handleRequest: ({database, locale}, {query}) =>
      searchCatalog(database, locale, query),
  }),
];
