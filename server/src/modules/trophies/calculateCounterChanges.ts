import type {EventContext, Metric} from './definitions/definitionTypes.js';
import {getCounterId} from './definitions/getCounterId.js';
import {METRICS} from './definitions/metrics.js';

export interface CounterChange {
  counterId: string;
  value: number;
  /** The counter keeps its highest value instead of adding `value`. */
  isMaximum: boolean;
}

function getAffectedCounterIds(
  metric: Metric,
  context: EventContext,
): string[] {
  return (
    metric.scopes
      ?.filter(scope => scope.includesEvent(context))
      .map(scope => getCounterId(metric.id, scope.id)) ?? [metric.id]
  );
}

/** Returns one change per counter that the events affect. */
export function calculateCounterChanges(
  contexts: EventContext[],
): CounterChange[] {
  const changes = new Map<string, CounterChange>();
  for (const context of contexts) {
    for (const metric of METRICS) {
      const eventValue = metric.measureEvent(context);
      if (eventValue === 0) {
        continue;
      }
      const isMaximum = metric.aggregation === 'max';
      for (const counterId of getAffectedCounterIds(metric, context)) {
        const previousValue = changes.get(counterId)?.value ?? 0;
        const value = isMaximum
          ? Math.max(previousValue, eventValue)
          : previousValue + eventValue;
        changes.set(counterId, {counterId, value, isMaximum});
      }
    }
  }
  return [...changes.values()];
}
