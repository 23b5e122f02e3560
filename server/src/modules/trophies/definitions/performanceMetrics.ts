import type {MatchFinishedEvent} from '../trophyEvents.js';
import type {MeasureEvent, TrophyMetric} from './definitionTypes.js';
import {countCorrectAnswers, measureMatch} from './measures.js';
import {TITLE_SCOPES} from './titleScopes.js';

const FAST_ANSWER_MS = 3000;
const HARD_DIFFICULTY = 3;

/** Ignores practice and builder matches, which can replay questions with known answers. */
function measureRankedMatch(
  getValue: (match: MatchFinishedEvent) => number | boolean,
): MeasureEvent {
  return measureMatch(
    match => match.mode !== 'practice' && !match.hasScope && getValue(match),
  );
}

function calculateLongestRun({results}: MatchFinishedEvent): number {
  let longestRun = 0;
  let currentRun = 0;
  for (const isCorrect of results) {
    currentRun = isCorrect ? currentRun + 1 : 0;
    longestRun = Math.max(longestRun, currentRun);
  }
  return longestRun;
}

export const PERFORMANCE_METRICS: TrophyMetric[] = [
  {
    id: 'fastAnswers',
    category: 'performance',
    icon: 'bolt',
    thresholds: {bronze: 5, silver: 50, gold: 250, diamond: 1000},
    measureEvent: countCorrectAnswers(
      ({elapsedMs}) => elapsedMs !== null && elapsedMs <= FAST_ANSWER_MS,
    ),
    texts: {
      pt: [
        'Gatilho rápido',
        'Acerte {count} perguntas cronometradas em até 3 segundos cada',
      ],
      en: [
        'Quick draw',
        'Get {count} timed questions right within 3 seconds each',
      ],
      es: [
        'Gatillo rápido',
        'Acierta {count} preguntas contrarreloj en 3 segundos o menos cada una',
      ],
    },
  },
  {
    id: 'perfectMatches',
    category: 'performance',
    icon: 'target',
    thresholds: {bronze: 1, silver: 5, gold: 25, diamond: 100},
    measureEvent: measureRankedMatch(
      match => match.mode === 'competitive' && match.results.every(Boolean),
    ),
    texts: {
      pt: [
        'Tomada única',
        'Gabarite {count} partidas do modo Competitivo',
        'Gabarite uma partida do modo Competitivo',
      ],
      en: [
        'One take',
        'Finish {count} Competitive mode matches without a mistake',
        'Finish a Competitive mode match without a mistake',
      ],
      es: [
        'Toma única',
        'Termina {count} partidas del modo Competitivo sin fallar',
        'Termina una partida del modo Competitivo sin fallar',
      ],
    },
  },
  {
    id: 'perfectDailyMatches',
    category: 'performance',
    icon: 'crown',
    thresholds: {bronze: 1, silver: 5, gold: 25, diamond: 100},
    measureEvent: measureRankedMatch(
      match => match.mode === 'daily' && match.results.every(Boolean),
    ),
    texts: {
      pt: [
        'Aplausos de pé',
        'Gabarite o quiz do dia {count} vezes',
        'Gabarite o quiz do dia',
      ],
      en: [
        'Standing ovation',
        'Ace the daily quiz {count} times',
        'Ace the daily quiz',
      ],
      es: [
        'Ovación de pie',
        'Termina el quiz del día {count} veces sin fallar',
        'Termina el quiz del día sin fallar',
      ],
    },
  },
  {
    id: 'longestRun',
    category: 'performance',
    icon: 'camera',
    aggregation: 'max',
    thresholds: {bronze: 4, silver: 6, gold: 8, diamond: 10},
    measureEvent: measureRankedMatch(calculateLongestRun),
    texts: {
      pt: [
        'Plano-sequência',
        'Acerte {count} perguntas seguidas no quiz do dia, no Competitivo ou em Frases famosas',
      ],
      en: [
        'Tracking shot',
        'Get {count} questions in a row right in the daily quiz, Competitive or Famous lines',
      ],
      es: [
        'Plano secuencia',
        'Acierta {count} preguntas seguidas en el quiz del día, Competitivo o Frases famosas',
      ],
    },
  },
  {
    id: 'bestScore',
    category: 'performance',
    icon: 'medal',
    aggregation: 'max',
    thresholds: {bronze: 100, silver: 140, gold: 170, diamond: 185},
    measureEvent: measureRankedMatch(
      match => match.mode === 'competitive' && match.points,
    ),
    texts: {
      pt: [
        'Roubou a cena',
        'Faça {count} pontos em uma partida do modo Competitivo',
      ],
      en: [
        'Scene stealer',
        'Score {count} points in one Competitive mode match',
      ],
      es: [
        'Robaescenas',
        'Consigue {count} puntos en una partida del modo Competitivo',
      ],
    },
  },
  {
    id: 'hardAnswers',
    category: 'performance',
    scopes: TITLE_SCOPES,
    thresholds: {bronze: 5, silver: 15, gold: 40, diamond: 100},
    measureEvent: countCorrectAnswers(
      answer => answer.difficulty === HARD_DIFFICULTY,
    ),
    texts: {
      pt: [
        'Enciclopédia {modifier}',
        'Acerte {count} perguntas difíceis sobre {subject}',
      ],
      en: [
        '{modifier} encyclopedia',
        'Correctly answer {count} hard questions about {subject}',
      ],
      es: [
        'Enciclopedia {modifier}',
        'Acierta {count} preguntas difíciles sobre {subject}',
      ],
    },
  },
];
