import {describe, expect, it} from 'vitest';
import {
  createMovieBody,
  createSubscriptionsBody,
  createTranslationsBody,
} from '../../../../test/tmdbFactories.js';
import {movieSchema} from '../tmdb/titleSchemas.js';
import {mapMovie} from './mapMovie.js';

const KOREAN_ORIGINAL = {
  title: '북쪽 길',
  original_title: '북쪽 길',
  original_language: 'ko',
};

function mapBody(overrides) {
  return mapMovie(movieSchema.parse(createMovieBody(overrides)));
}

function createReleaseDates(countryCode, releases) {
  const release_dates = releases.map(([type, date]) => ({
    type,
    release_date: `${date}T00:00:00.000Z`,
  }));
  return {results: [{iso_3166_1: countryCode, release_dates}]};
}

describe('the Brazilian release date', () => {
  it.each([
    [
      'keeps the day of a timestamp at midnight UTC',
      'BR',
      [[3, '2027-01-21']],
      '2027-01-21',
    ],
    [
      'ignores a festival premiere',
      'BR',
      [
        [1, '2026-10-05'],
        [3, '2027-02-11'],
      ],
      '2027-02-11',
    ],
    [
      'prefers a theatrical date to an earlier digital one',
      'BR',
      [
        [4, '2027-01-01'],
        [3, '2027-02-11'],
      ],
      '2027-02-11',
    ],
    [
      'is the digital date without a theatrical one',
      'BR',
      [
        [5, '2027-01-01'],
        [4, '2027-03-01'],
      ],
      '2027-03-01',
    ],
    ['is never a foreign date', 'US', [[3, '2027-01-21']], null],
  ])('%s', (_name, countryCode, releases, expectedDate) => {
    const {title} = mapBody({
      release_dates: createReleaseDates(countryCode, releases),
    });

    expect(title.releaseDateBR).toBe(expectedDate);
  });

  it('is the earliest theatrical date, and does not change the year', () => {
    const {title} = mapBody({
      release_date: '1967-05-01',
      release_dates: createReleaseDates('BR', [
        [3, '1997-08-01'],
        [3, '1972-04-10'],
      ]),
    });

    expect(title).toMatchObject({year: 1967, releaseDateBR: '1972-04-10'});
  });
});

it('keeps every undisplayed pt-BR, English and Spanish name as an alternative name', () => {
  const {details} = mapBody({
    original_title: 'Le Locataire',
    original_language: 'en',
    translations: createTranslationsBody({
      'en-US': {title: 'The Tenant'},
      'pt-BR': {title: 'O Inquilino'},
      'es-MX': {title: 'El inquilino'},
      'es-ES': {title: 'El quimérico inquilino'},
      'de-DE': {title: 'Der Mieter'},
    }),
  });

  expect(details.alternativeNames).toEqual([
    'The Tenant',
    'El quimérico inquilino',
  ]);
});

describe('text fallbacks', () => {
  it('uses the English name when the Portuguese one equals the Korean original', () => {
    const translations = createTranslationsBody({
      'pt-BR': {title: '북쪽 길'},
      'en-US': {title: 'Northern Road'},
    });

    expect(mapBody({...KOREAN_ORIGINAL, translations}).title.name.pt).toBe(
      'Northern Road',
    );
  });

  it('uses pt-BR when pt-PT is listed first', () => {
    const translations = createTranslationsBody({
      'pt-PT': {title: 'O Comboio'},
      'pt-BR': {title: 'O Trem'},
    });

    expect(mapBody({translations}).title.name.pt).toBe('O Trem');
  });

  it('uses English when TMDB answers with the pt-PT name', () => {
    const translations = createTranslationsBody({
      'pt-PT': {title: 'O Comboio'},
    });

    expect(mapBody({title: 'O Comboio', translations}).title.name.pt).toBe(
      'Northern Road',
    );
  });

  it('falls back from es-MX to es-ES per field', () => {
    const translations = createTranslationsBody({
      'es-ES': {title: 'El coche', overview: 'Un viaje.'},
      'es-MX': {title: 'El carro', overview: ''},
      'en-US': {overview: 'A trip.'},
    });

    expect(mapBody({translations})).toMatchObject({
      title: {name: {es: 'El carro'}},
      details: {synopsis: {es: 'Un viaje.'}},
    });
  });

  it('keeps the original name in the language that a title was made in', () => {
    const translations = createTranslationsBody({
      'pt-BR': {title: ''},
      'en-US': {title: 'The Train'},
    });

    const {title} = mapBody({
      title: 'O Trem',
      original_title: 'O Trem',
      original_language: 'pt',
      translations,
    });

    expect(title.name).toEqual({
      pt: 'O Trem',
      en: 'The Train',
      es: 'The Train',
    });
  });
});

describe('offers', () => {
  it.each([
    ['groups the tiers of a service', [8, 1796], ['netflix']],
    ['assigns an Amazon channel to its own brand', [1825], ['hbo-max']],
    [
      'gives an unknown provider a service of its own',
      [7777],
      ['provider-7777'],
    ],
  ])('%s', (_name, providerIds, expectedIds) => {
    const {offers} = mapBody({
      'watch/providers': createSubscriptionsBody(providerIds),
    });

    expect(offers.map(offer => offer.streamingService.id)).toEqual(expectedIds);
  });
});

it('maps empty strings and zeros to null', () => {
  const record = mapBody({
    release_date: '',
    overview: '',
    imdb_id: '',
    runtime: 0,
    budget: 0,
  });

  expect(record).toMatchObject({
    title: {year: null, imdbId: null, runtimeMinutes: null},
    details: {synopsis: null, budget: null},
  });
});

it('credits a person once per role', () => {
  const crew = ['Director', 'Screenplay', 'Story', 'Catering'].map(job => ({
    id: 7,
    name: 'Ana Lima',
    job,
  }));

  expect(mapBody({credits: {crew}}).credits.map(credit => credit.role)).toEqual(
    ['director', 'writer'],
  );
});

it('keeps YouTube videos only, trailers first', () => {
  const results = [
    {key: 'clip', site: 'YouTube', type: 'Clip'},
    {key: 'vimeo', site: 'Vimeo', type: 'Trailer'},
    {key: 'trailer', site: 'YouTube', type: 'Trailer'},
  ].map(video => ({...video, name: 'Video', iso_639_1: 'pt'}));

  expect(
    mapBody({videos: {results}}).details.videos.map(video => video.youtubeKey),
  ).toEqual(['trailer', 'clip']);
});
