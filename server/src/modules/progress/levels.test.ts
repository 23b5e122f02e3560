import {expect, it} from 'vitest';
import {LOCALES} from '../../i18n/locale.js';
import {calculateLevel, getLevelProgress, listLevels} from './levels.js';

it.each([
  [2, 50],
  [3, 152],
  [10, 1_682],
  [99, 76_724],
])('starts level %i at %i XP', (level, minXp) => {
  expect([calculateLevel(minXp - 1), calculateLevel(minXp)]).toEqual([
    level - 1,
    level,
  ]);
});

it('has no level after 99', () => {
  expect(getLevelProgress(1_000_000, 'en')).toMatchObject({
    level: 99,
    rankName: 'Movie Legend',
    nextLevelXp: null,
  });
});

it.each(LOCALES)('has 99 distinct rank names in %s', locale => {
  expect(new Set(listLevels(locale).map(level => level.rankName)).size).toBe(
    99,
  );
});

it('maps each level to its own rank name', () => {
  expect(listLevels('pt').slice(22, 24)).toMatchObject([
    {level: 23, rankName: 'Continuísta'},
    {level: 24, rankName: 'Foquista'},
  ]);
});
