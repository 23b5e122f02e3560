import type {TrophyMetric} from './definitionTypes.js';
import {countCorrectAnswers} from './measures.js';
import {TOPIC_SCOPES} from './topicScopes.js';
import {TITLE_SCOPES} from './titleScopes.js';

const TEXTS: TrophyMetric['texts'] = {
  pt: ['{name}', 'Acerte {count} perguntas sobre {subject}'],
  en: ['{name}', 'Correctly answer {count} questions about {subject}'],
  es: ['{name}', 'Acierta {count} preguntas sobre {subject}'],
};

export const EXPLORATION_METRICS: TrophyMetric[] = [
  {
    id: 'titleAnswers',
    category: 'exploration',
    scopes: TITLE_SCOPES,
    thresholds: {bronze: 10, silver: 50, gold: 100, diamond: 250},
    measureEvent: countCorrectAnswers(),
    texts: TEXTS,
  },
  {
    id: 'topicAnswers',
    category: 'exploration',
    scopes: TOPIC_SCOPES,
    thresholds: {bronze: 10, silver: 25, gold: 50, diamond: 100},
    measureEvent: countCorrectAnswers(),
    texts: TEXTS,
  },
];
