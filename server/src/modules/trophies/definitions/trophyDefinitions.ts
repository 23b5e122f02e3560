import {mapValues} from 'es-toolkit';
import type {Locale, LocalizedText} from '../../../i18n/locale.js';
import {TROPHY_TIERS} from '../schemas.js';
import type {Scope, TrophyDefinition, TrophyMetric} from './definitionTypes.js';
import {getCounterId} from './getCounterId.js';
import {TROPHY_METRICS} from './metrics.js';

const NUMBER_FORMATS: Record<Locale, Intl.NumberFormat> = {
  pt: new Intl.NumberFormat('pt-BR'),
  en: new Intl.NumberFormat('en-US'),
  es: new Intl.NumberFormat('es-MX'),
};

function fillPlaceholders(
  template: LocalizedText,
  count: number,
  scope?: Scope,
): LocalizedText {
  return mapValues(template, (text, locale) =>
    text
      .replace('{count}', NUMBER_FORMATS[locale].format(count))
      .replace('{name}', scope?.name[locale] ?? '')
      .replace('{label}', scope?.label?.[locale] ?? '')
      .replace('{subject}', scope?.subject[locale] ?? ''),
  );
}

function defineTiers(metric: TrophyMetric, scope?: Scope): TrophyDefinition[] {
  const counterId = getCounterId(metric.id, scope?.id);
  const {condition, singularCondition = condition} = metric;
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
      name: fillPlaceholders(metric.name, threshold, scope),
      condition: fillPlaceholders(
        threshold === 1 ? singularCondition : condition,
        threshold,
        scope,
      ),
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
