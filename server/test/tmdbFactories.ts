import {createWatchProvidersBody} from '../dev/fake-sources/createWatchProvidersBody.js';

// Small bodies in the shapes of TMDB's responses.

export function createMovieBody(overrides: object = {}): object {
  return {
    id: 1,
    title: 'Northern Road',
    original_title: 'Northern Road',
    original_language: 'en',
    release_date: '1999-03-31',
    ...overrides,
  };
}

export function createSeriesBody(overrides: object = {}): object {
  return {
    id: 1,
    name: 'Harbor Lights',
    original_name: 'Harbor Lights',
    original_language: 'en',
    first_air_date: '2008-01-20',
    ...overrides,
  };
}

/** `dataByLanguage` is keyed by language tag, such as `pt-BR`. */
export function createTranslationsBody(
  dataByLanguage: Record<string, object>,
): object {
  return {
    translations: Object.entries(dataByLanguage).map(([languageTag, data]) => {
      const [iso_639_1, iso_3166_1] = languageTag.split('-');
      return {iso_639_1, iso_3166_1, data};
    }),
  };
}

export function createSubscriptionsBody(providerIds: number[]): object {
  return createWatchProvidersBody({
    offers: {subscription: providerIds, rent: [], buy: []},
  });
}
