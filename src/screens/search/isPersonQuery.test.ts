import {isPersonQuery} from './isPersonQuery';

it('prefers a person whose surname is typed in full', () => {
  expect(
    isPersonQuery('ALMODOVAR', 'Pedro Almodóvar', 'Tudo Sobre Almodóvar'),
  ).toBe(true);
});

it('prefers the titles while the query is only part of a name', () => {
  expect(isPersonQuery('ma', 'Mark Hamill', 'O Mandaloriano')).toBe(false);
});

it('prefers a title that begins with the query', () => {
  expect(isPersonQuery('harry', 'Harry Melling', 'Harry Potter')).toBe(false);
});
