import {setFilter} from './searchFilters';

it('drops a year that is outside the new decade', () => {
  expect(setFilter({year: 2002}, 'decade', 1990)).toEqual({decade: 1990});
});

it('keeps a year that is inside the new decade', () => {
  expect(setFilter({year: 1999}, 'decade', 1990)).toEqual({
    year: 1999,
    decade: 1990,
  });
});
