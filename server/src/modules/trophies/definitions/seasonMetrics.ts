import type {PeriodClosedEvent} from '../trophyEvents.js';
import type {MeasureEvent, TrophyMetric} from './definitionTypes.js';
import {measureProgress} from './measures.js';
import {MONTH_SCOPES} from './monthScopes.js';

export const LAST_AWARDED_POSITION = 100;
const LAST_PODIUM_POSITION = 3;

function countPeriods(
  type: PeriodClosedEvent['type'],
  lastPosition: number,
): MeasureEvent {
  return ({event}) =>
    Number(event.type === type && event.position <= lastPosition);
}

export const SEASON_METRICS: TrophyMetric[] = [
  {
    id: 'weeklyPoints',
    category: 'season',
    icon: 'ticket',
    aggregation: 'max',
    thresholds: {bronze: 300, silver: 1000, gold: 2500, diamond: 5000},
    measureEvent: measureProgress('weeklyPoints'),
    texts: {
      pt: [
        'Semana de estreia',
        'Faça {count} pontos em um mesmo ranking semanal',
      ],
      en: ['Opening week', 'Earn {count} points in a single weekly ranking'],
      es: [
        'Semana de estreno',
        'Suma {count} puntos en un mismo ranking semanal',
      ],
    },
  },
  {
    id: 'weeklyTop',
    category: 'season',
    icon: 'star',
    thresholds: {bronze: 1, silver: 4, gold: 12, diamond: 52},
    measureEvent: countPeriods('weekClosed', LAST_AWARDED_POSITION),
    texts: {
      pt: [
        'Elenco da semana',
        'Termine {count} semanas no top 100 do ranking',
        'Termine uma semana no top 100 do ranking',
      ],
      en: [
        'Cast of the week',
        'Finish {count} weeks in the ranking’s top 100',
        'Finish a week in the ranking’s top 100',
      ],
      es: [
        'Elenco de la semana',
        'Termina {count} semanas en el top 100 del ranking',
        'Termina una semana en el top 100 del ranking',
      ],
    },
  },
  {
    id: 'weeklyPodium',
    category: 'season',
    icon: 'medal',
    thresholds: {silver: 1, gold: 3, diamond: 10},
    measureEvent: countPeriods('weekClosed', LAST_PODIUM_POSITION),
    texts: {
      pt: [
        'Nome no cartaz',
        'Termine {count} semanas no pódio',
        'Termine uma semana no pódio',
      ],
      en: [
        'Top billing',
        'Finish {count} weeks on the podium',
        'Finish a week on the podium',
      ],
      es: [
        'Cabeza de cartel',
        'Termina {count} semanas en el podio',
        'Termina una semana en el podio',
      ],
    },
  },
  {
    id: 'weeklyWins',
    category: 'season',
    icon: 'crown',
    thresholds: {gold: 1, diamond: 5},
    measureEvent: countPeriods('weekClosed', 1),
    texts: {
      pt: [
        'Papel principal',
        'Termine {count} semanas em primeiro lugar',
        'Termine uma semana em primeiro lugar',
      ],
      en: [
        'Leading role',
        'Finish {count} weeks in first place',
        'Finish a week in first place',
      ],
      es: [
        'Papel protagónico',
        'Termina {count} semanas en primer lugar',
        'Termina una semana en primer lugar',
      ],
    },
  },
  {
    id: 'monthlyTop',
    category: 'season',
    icon: 'star',
    thresholds: {bronze: 1, silver: 3, gold: 6, diamond: 12},
    measureEvent: countPeriods('monthClosed', LAST_AWARDED_POSITION),
    texts: {
      pt: [
        'Seleção oficial',
        'Termine {count} meses no top 100 do ranking',
        'Termine um mês no top 100 do ranking',
      ],
      en: [
        'Official selection',
        'Finish {count} months in the ranking’s top 100',
        'Finish a month in the ranking’s top 100',
      ],
      es: [
        'Selección oficial',
        'Termina {count} meses en el top 100 del ranking',
        'Termina un mes en el top 100 del ranking',
      ],
    },
  },
  {
    id: 'monthlyPodium',
    category: 'season',
    icon: 'medal',
    thresholds: {gold: 1, diamond: 3},
    measureEvent: countPeriods('monthClosed', LAST_PODIUM_POSITION),
    texts: {
      pt: [
        'Prêmio do júri',
        'Termine {count} meses no pódio',
        'Termine um mês no pódio',
      ],
      en: [
        'Jury prize',
        'Finish {count} months on the podium',
        'Finish a month on the podium',
      ],
      es: [
        'Premio del jurado',
        'Termina {count} meses en el podio',
        'Termina un mes en el podio',
      ],
    },
  },
  {
    id: 'monthlyWins',
    category: 'season',
    icon: 'crown',
    thresholds: {diamond: 1},
    measureEvent: countPeriods('monthClosed', 1),
    texts: {
      pt: ['E o prêmio vai para…', 'Termine um mês em primeiro lugar'],
      en: ['And the winner is…', 'Finish a month in first place'],
      es: ['Y el premio es para…', 'Termina un mes en primer lugar'],
    },
  },
  {
    id: 'monthlyPoints',
    category: 'season',
    aggregation: 'max',
    scopes: MONTH_SCOPES,
    thresholds: {bronze: 500, silver: 2000, gold: 5000, diamond: 15_000},
    measureEvent: measureProgress('monthlyPoints'),
    texts: {
      pt: ['{name}', 'Faça {count} pontos no ranking de {subject}'],
      en: ['{name}', 'Earn {count} points in the {subject} ranking'],
      es: ['{name}', 'Suma {count} puntos en el ranking de {subject}'],
    },
  },
];
