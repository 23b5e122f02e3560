import {createTitleSummary} from '@dev/fake-api/factories/catalogFactories';
import {searchViewedTitles} from './searchViewedTitles';

function searchNames(titles, query, filters = {}) {
  const viewedTitles = titles.map(title => ({
    ...createTitleSummary(),
    originalName: title.name,
    genreIds: [],
    countryCodes: [],
    streamingServiceIds: [],
    ...title,
  }));
  return searchViewedTitles(viewedTitles, query, filters).map(({name}) => name);
}

it.each([
  ['CACADA', 'Caçada ao Outubro Vermelho'],
  ['vermelho outu', 'Caçada ao Outubro Vermelho'],
  ['homem aranha', 'Homem-Aranha'],
  ['homemaranha', 'Homem-Aranha'],
  ['d’agua', "A Queda d'Água"],
  ['dagua', "A Queda d'Água"],
  ['velozes e furiosos', 'Velozes & Furiosos'],
  ['rocky 2', 'Rocky II'],
  ['3%', '3%'],
  ['matrix 1999', 'Matrix'],
  ['기생충', '기생충'],
])('matches the query "%s" to "%s" alone', (query, name) => {
  expect(searchNames([{name: '300'}, {name}], query)).toEqual([name]);
});

it.each(['trix', 'matrix 2003', '?!'])(
  'does not match the query "%s" to Matrix',
  query => {
    expect(searchNames([{name: 'Matrix'}], query)).toEqual([]);
  },
);

it('matches the original name', () => {
  expect(
    searchNames([{name: 'Tubarão', originalName: 'Jaws'}], 'jaws'),
  ).toEqual(['Tubarão']);
});

it('lists an exact name first', () => {
  expect(searchNames([{name: 'Fale com Ela'}, {name: 'Ela'}], 'ela')).toEqual([
    'Ela',
    'Fale com Ela',
  ]);
});

it.each([
  [{type: 'series'}, {type: 'series', isDrama: true}, {type: 'movie'}],
  [{type: 'drama'}, {type: 'series', isDrama: true}, {type: 'series'}],
  [{genre: 18}, {genreIds: [35, 18]}, {genreIds: [35]}],
  [{decade: 1980}, {year: 1989}, {year: 1990}],
  [{year: 2002}, {year: 2002}, {year: null}],
  [{country: 'BR'}, {countryCodes: ['FR', 'BR']}, {countryCodes: ['FR']}],
  [
    {streamingServiceId: 'netflix,mubi'},
    {streamingServiceIds: ['mubi']},
    {streamingServiceIds: ['globoplay']},
  ],
])('applies the filter %j', (filters, matchingTitle, otherTitle) => {
  const titles = [
    {name: 'A', ...matchingTitle},
    {name: 'B', ...otherTitle},
  ];

  expect(searchNames(titles, '', filters)).toEqual(['A']);
});
