import {calculateAge} from './calculateAge';

it.each([
  ['1964-09-02', '2027-09-01', 62],
  ['1964-09-02', '2027-09-02', 63],
  ['2000-02-29', '2027-02-28', 26],
  ['2000-02-29', '2027-03-01', 27],
])(
  'counts the whole years from %s to %s as %i',
  (birthday, date, expectedAge) => {
    expect(calculateAge(birthday, date)).toBe(expectedAge);
  },
);
