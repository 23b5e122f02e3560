import {expect, it} from 'vitest';
import {createSeriesBody} from '../../../../test/tmdbFactories.js';
import {seriesSchema} from '../tmdb/titleSchemas.js';
import {mapSeries} from './mapSeries.js';

function mapBody(overrides) {
  return mapSeries(seriesSchema.parse(createSeriesBody(overrides)), []);
}

it('stores the specials without counting them as a season', () => {
  const record = mapBody({
    seasons: [0, 1, 2].map(season_number => ({season_number})),
  });

  expect(record.title.seasonCount).toBe(2);
  expect(record.seasons).toHaveLength(3);
});

it('splits combined genres into movie genres', () => {
  expect(mapBody({genres: [{id: 10759}, {id: 10765}]}).title.genreIds).toEqual([
    28, 12, 878, 14,
  ]);
});

it.each([
  ['a Korean comedy', true, 'KR', 35, 'Scripted'],
  ['a Japanese animation', false, 'JP', 16, 'Scripted'],
  ['a Korean reality show', false, 'KR', 35, 'Reality'],
  ['an American series of the genre Drama', false, 'US', 18, 'Scripted'],
])(
  'sets isDrama of %s to %s',
  (_name, expected, countryCode, genreId, type) => {
    const {title} = mapBody({
      origin_country: [countryCode],
      genres: [{id: genreId}],
      type,
    });

    expect(title.isDrama).toBe(expected);
  },
);

it('takes the more restrictive of two Brazilian age ratings', () => {
  const results = ['18', '16'].map(rating => ({iso_3166_1: 'BR', rating}));

  expect(mapBody({content_ratings: {results}}).details.ageRating).toBe('18');
});

it('credits the cast of all seasons and the creators', () => {
  const {credits} = mapBody({
    created_by: [{id: 1, name: 'Ana Lima'}],
    aggregate_credits: {
      cast: [{id: 2, name: 'Rui Melo', roles: [{character: 'Captain'}]}],
    },
  });

  expect(credits).toMatchObject([
    {role: 'cast', character: 'Captain', person: {id: 2}},
    {role: 'creator', person: {id: 1}},
  ]);
});
