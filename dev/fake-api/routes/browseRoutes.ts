import type {FranchisePage} from '@/services/api/generated/api';
import {
  CITY_OF_GOD,
  createCatalogIndexes,
  createFranchiseSummary,
  createPersonDetails,
  createSearchResults,
  createStreamingServiceDetails,
} from '../factories/browseFactories';
import {createTitleSummary} from '../factories/catalogFactories';
import type {FakeRoutes} from '../FakeRoutes';

const SEARCHABLE_TITLES = [createTitleSummary(), CITY_OF_GOD];

export function createBrowseRoutes(): FakeRoutes {
  return {
    'GET /search': ({query: {query = ''}}) =>
      createSearchResults({
        items: SEARCHABLE_TITLES.filter(({name}) =>
          name.toLowerCase().includes(String(query).toLowerCase()),
        ),
      }),
    'GET /indexes': () => createCatalogIndexes(),
    'GET /franchises': (): FranchisePage => ({
      items: [createFranchiseSummary()],
      nextCursor: null,
    }),
    'GET /streaming-services/:id': () => createStreamingServiceDetails(),
    'GET /people/:id': ({params}) =>
      createPersonDetails({id: Number(params.id)}),
  };
}
