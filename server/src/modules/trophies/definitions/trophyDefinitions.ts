import {mapValues} from 'es-toolkit';
import type {Locale} from '../../../i18n/locale.js';
import {TROPHY_TIERS} from '../schemas.js';
import type {Scope, TrophyDefinition, TrophyMetric} from './definitionTypes.js';
import {getCounterId} from './getCounterId.js';
import {TROPHY_METRICS} from './metrics.js';

const NUMBER_FORMATS: Record<Locale, Intl.NumberFormat> = {
  pt: new Intl.NumberFormat('pt-BR'),
  en: new Intl.NumberFormat('en-US'),
  es: new Intl.NumberFormat('es-MX'),
};

function renderTexts(
  metric: TrophyMetric,
  threshold: number,
  scope?: Scope,
): Pick<TrophyDefinition, 'name' | 'condition'> {
  const fillPlaceholders = (template: string, locale: Locale): string => {
    const [name = '', subject = '', modifier = ''] = scope?.texts[locale] ?? [];
    return template
      .replace('{count}', NUMBER_FORMATS[locale].format(threshold))
      .replace('{name}', name)
      .replace('{subject}', subject)
      .replace('{modifier}', modifier);
  };
  return {
    name: mapValues(metric.texts, ([name], locale) =>
      fillPlaceholders(name, locale),
    ),
    condition: mapValues(
      metric.texts,
      ([, plural, singular = plural], locale) =>
        fillPlaceholders(threshold === 1 ? singular : plural, locale),
    ),
  };
}

function defineTiers(metric: TrophyMetric, scope?: Scope): TrophyDefinition[] {
  const counterId = getCounterId(metric.id, scope?.id);
  return TROPHY_TIERS.flatMap(tier => {
    const threshold = metric.thresholds[tier];
    if (threshold === undefined) {
      return [];
    }
    return {
      id: `${counterId}:${tier}`,
      counterId,
      threshold,
      tier,
      category: metric.category,
      isSecret: metric.isSecret ?? false,
      icon: metric.icon ?? scope?.icon ?? 'medal',
      ...renderTexts(metric, threshold, scope),
    };
  });
}

/** Every metric × scope × tier. */
export const TROPHIES: TrophyDefinition[] = TROPHY_METRICS.flatMap(
  metric =>
    metric.scopes?.flatMap(scope => defineTiers(metric, scope)) ??
    defineTiers(metric),
);

export const TROPHIES_BY_ID: ReadonlyMap<string, TrophyDefinition> = new Map(
  TROPHIES.map(trophy => [trophy.id, trophy]),
);
