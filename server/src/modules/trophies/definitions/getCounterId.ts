export function getCounterId(metricId: string, scopeId?: string): string {
  return scopeId ? `${metricId}:${scopeId}` : metricId;
}
