import {groupBy, uniq} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {LOCALES} from '../../../i18n/locale.js';
import {TROPHY_CATEGORIES, TROPHY_TIERS} from '../schemas.js';
import {METRICS} from './metrics.js';
import {TROPHIES, TROPHIES_BY_ID} from './trophyDefinitions.js';

it('defines more than 1,000 trophies with distinct ids', () => {
  expect(TROPHIES.length).toBeGreaterThan(1000);
  expect(TROPHIES_BY_ID.size).toBe(TROPHIES.length);
});

it('gives each metric a distinct id', () => {
  expect(uniq(METRICS.map(metric => metric.id))).toHaveLength(METRICS.length);
});

it('defines at least 20 secret trophies', () => {
  expect(
    TROPHIES.filter(trophy => trophy.isSecret).length,
  ).toBeGreaterThanOrEqual(20);
});

it.each(TROPHY_CATEGORIES)('has all four tiers in %s', category => {
  const trophies = TROPHIES.filter(trophy => trophy.category === category);

  expect(uniq(trophies.map(trophy => trophy.tier))).toEqual(TROPHY_TIERS);
});

it('raises the threshold with each tier', () => {
  const thresholdLists = Object.values(
    groupBy(TROPHIES, trophy => trophy.counterId),
  ).map(trophies => trophies.map(trophy => trophy.threshold));

  expect(thresholdLists).toEqual(
    thresholdLists.map(thresholds =>
      uniq(thresholds).sort((first, second) => first - second),
    ),
  );
});

it('uses each language’s thousands separator and month name', () => {
  expect(TROPHIES_BY_ID.get('monthlyPoints:month-3:gold')?.condition).toEqual({
    pt: 'Faça 5.000 pontos no ranking de março',
    en: 'Earn 5,000 points in the March ranking',
    es: 'Suma 5,000 puntos en el ranking de marzo',
  });
});

describe.each(LOCALES)('in %s', locale => {
  it('shares a name only among the tiers of one counter', () => {
    const counterIds = uniq(TROPHIES.map(trophy => trophy.counterId));

    expect(uniq(TROPHIES.map(trophy => trophy.name[locale]))).toHaveLength(
      counterIds.length,
    );
  });

  it('gives each trophy a distinct condition', () => {
    expect(uniq(TROPHIES.map(trophy => trophy.condition[locale]))).toHaveLength(
      TROPHIES.length,
    );
  });

  it('fills every placeholder', () => {
    const texts = TROPHIES.flatMap(trophy => [
      trophy.name[locale],
      trophy.condition[locale],
    ]);

    expect(texts.filter(text => /[{}]|^\s|\s$|\s\s|^$/.test(text))).toEqual([]);
  });

  it('uses a singular condition for a threshold of 1', () => {
    const conditions = TROPHIES.filter(trophy => !trophy.isSecret).map(
      trophy => trophy.condition[locale],
    );

    expect(conditions.filter(condition => condition.includes(' 1 '))).toEqual(
      [],
    );
  });
});
