import type {Metric, TrophyMetric} from './definitionTypes.js';

export const TROPHY_METRICS: TrophyMetric[] = [
  {
    id: 'ratings',
    category: 'catalog',
    icon: 'star',
    thresholds: {bronze: 1, silver: 25, gold: 100, diamond: 500},
    name: {
      pt: 'Crítico da casa',
      en: 'Resident critic',
      es: 'Crítico de la casa',
    },
    condition: {
      pt: 'Avalie {count} títulos',
      en: 'Rate {count} titles',
      es: 'Califica {count} títulos',
    },
    singularCondition: {
      pt: 'Avalie um título',
      en: 'Rate a title',
      es: 'Califica un título',
    },
    measureEvent: ({event, isRepeat}) =>
      Number(event.type === 'titleRated' && !isRepeat),
  },
];

export const METRICS: Metric[] = TROPHY_METRICS;
