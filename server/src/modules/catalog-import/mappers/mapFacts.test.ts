import {expect, it} from 'vitest';
import {mapFacts} from './mapFacts.js';

function mapStatements(statements, labelsByLanguage = {en: 'Best Picture'}) {
  const labels = Object.entries(labelsByLanguage).map(([language, label]) => ({
    item: 'Q1',
    language,
    label,
  }));
  const authorLabel = {item: 'Q2', language: 'mul', label: 'Ana Lima'};
  return mapFacts(
    ['movie:1'],
    statements.map(statement => ({
      titleId: 'movie:1',
      item: 'Q1',
      ...statement,
    })),
    [...labels, authorLabel],
  )[0];
}

it('lists a win once when it is repeated as a nomination and without a date', () => {
  const date = '2000-00-00T00:00:00Z';

  const {awards} = mapStatements([
    {relation: 'nominated', date},
    {relation: 'won'},
    {relation: 'won', date},
  ]);

  expect(awards).toMatchObject([{outcome: 'won', year: 2000}]);
});

it('keeps a nomination from another year than the win', () => {
  const {awards} = mapStatements([
    {relation: 'nominated', date: '2009-01-01'},
    {relation: 'won', date: '2013-01-01'},
  ]);

  expect(awards).toMatchObject([
    {outcome: 'won', year: 2013},
    {outcome: 'nominated', year: 2009},
  ]);
});

it('prefers the pt-br label, and falls back to the default label', () => {
  const facts = mapStatements([{relation: 'filmedIn'}], {
    pt: 'Moscovo',
    'pt-br': 'Moscou',
    mul: 'Moskva',
  });

  expect(facts.filmingLocations).toEqual([
    {pt: 'Moscou', en: 'Moskva', es: 'Moskva'},
  ]);
});

it('omits an item whose label is its id', () => {
  expect(mapStatements([{relation: 'won'}], {en: 'Q1'}).awards).toEqual([]);
});

it('names the author of the source material', () => {
  const facts = mapStatements([{relation: 'basedOn', author: 'Q2'}], {
    en: 'The Novel',
  });

  expect(facts.sourceMaterials).toMatchObject([
    {name: {pt: 'The Novel'}, authors: ['Ana Lima']},
  ]);
});
