import {ACCURACY_METRICS} from './accuracyMetrics.js';
import {CALENDAR_SECRET_METRICS} from './calendarSecretMetrics.js';
import {CATALOG_METRICS} from './catalogMetrics.js';
import type {Metric, TrophyMetric} from './definitionTypes.js';
import {EXPLORATION_METRICS} from './explorationMetrics.js';
import {PERFORMANCE_METRICS} from './performanceMetrics.js';
import {QUIZ_SECRET_METRICS} from './quizSecretMetrics.js';
import {SEASON_METRICS} from './seasonMetrics.js';
import {TITLE_SECRET_METRICS} from './titleSecretMetrics.js';
import {VOLUME_METRICS} from './volumeMetrics.js';

export const TROPHY_METRICS: TrophyMetric[] = [
  ...VOLUME_METRICS,
  ...PERFORMANCE_METRICS,
  ...EXPLORATION_METRICS,
  ...CATALOG_METRICS,
  ...SEASON_METRICS,
  ...CALENDAR_SECRET_METRICS,
  ...QUIZ_SECRET_METRICS,
  ...TITLE_SECRET_METRICS,
];

export const METRICS: Metric[] = [
  ...TROPHY_METRICS,
  ...Object.values(ACCURACY_METRICS),
];
