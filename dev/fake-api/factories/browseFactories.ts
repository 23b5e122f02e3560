import type {
  CatalogIndexes,
  FilmographyTitle,
  FranchiseSummary,
  PersonDetails,
  SearchResults,
  StreamingServiceDetails,
} from '@/services/api/generated/api';
import {createTitleSummary, GLOBOPLAY, NETFLIX} from './catalogFactories';

export const CITY_OF_GOD = createTitleSummary({
  id: 'movie:598',
  name: 'Cidade de Deus',
  year: 2002,
});

export function createSearchResults(
  overrides: Partial<SearchResults> = {},
): SearchResults {
  return {items: [], people: [], nextCursor: null, ...overrides};
}

export function createFranchiseSummary(
  overrides: Partial<FranchiseSummary> = {},
): FranchiseSummary {
  return {
    id: 10,
    name: 'Star Wars',
    backdropPath: '/backdrop.jpg',
    titleCount: 3,
    startYear: 1977,
    endYear: 1983,
    ...overrides,
  };
}

export function createCatalogIndexes(
  overrides: Partial<CatalogIndexes> = {},
): CatalogIndexes {
  return {
    genres: [
      {id: 80, name: 'Crime', titleCount: 1200},
      {id: 878, name: 'Ficção científica', titleCount: 1},
    ],
    decades: [
      {decade: 2000, titleCount: 40},
      {decade: 1990, titleCount: 30},
    ],
    countries: [
      {code: 'BR', name: 'Brasil', titleCount: 20},
      {code: 'US', name: 'Estados Unidos', titleCount: 50},
    ],
    dramas: {
      titleCount: 8,
      countries: [{code: 'KR', name: 'Coreia do Sul', titleCount: 6}],
    },
    streamingServices: [NETFLIX, GLOBOPLAY],
    trending: [
      createTitleSummary({id: 'movie:496243', name: 'Parasita', year: 2019}),
    ],
    ...overrides,
  };
}

export function createStreamingServiceDetails(
  overrides: Partial<StreamingServiceDetails> = {},
): StreamingServiceDetails {
  return {
    ...NETFLIX,
    highlights: [CITY_OF_GOD],
    items: [createTitleSummary()],
    nextCursor: null,
    ...overrides,
  };
}

export function createFilmographyTitle(
  overrides: Partial<FilmographyTitle> = {},
): FilmographyTitle {
  return {...createTitleSummary(), character: null, ...overrides};
}

export function createPersonDetails(
  overrides: Partial<PersonDetails> = {},
): PersonDetails {
  return {
    id: 6384,
    name: 'Keanu Reeves',
    profilePath: null,
    gender: 'male',
    biography: 'Ator canadense.',
    birthday: '1964-09-02',
    deathday: null,
    birthplace: 'Beirute, Líbano',
    filmography: [
      {role: 'cast', titles: [createFilmographyTitle({character: 'Neo'})]},
    ],
    ...overrides,
  };
}
