import {expect, it} from 'vitest';
import {getWeekRange, toBrazilDate} from './brazilDate.js';

it('keeps 23:59 in São Paulo on its own date', () => {
  expect(toBrazilDate(new Date('2027-01-12T02:59:00Z'))).toBe('2027-01-11');
});

it('ends a week on Sunday', () => {
  expect(getWeekRange('2027-01-10')).toEqual({
    startDate: '2027-01-04',
    endDate: '2027-01-10',
  });
});
