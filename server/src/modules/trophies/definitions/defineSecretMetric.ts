import type {TrophyTier} from '../schemas.js';
import type {TrophyMetric} from './definitionTypes.js';

interface Secret extends Pick<
  TrophyMetric,
  'category' | 'icon' | 'measureEvent' | 'texts'
> {
  tier: TrophyTier;
}

/** The id is only a number, because clients receive it while the trophy is locked. */
export function defineSecretMetric(
  secretNumber: number,
  {tier, ...secret}: Secret,
): TrophyMetric {
  return {
    ...secret,
    id: `secret${secretNumber}`,
    isSecret: true,
    aggregation: 'max',
    thresholds: {[tier]: 1},
  };
}
