import type {TrophyMetric} from './definitionTypes.js';
import {
  countCorrectAnswers,
  measureMatch,
  measureProgress,
} from './measures.js';

export const MATCH_COUNT_METRIC_ID = 'matches';

export const VOLUME_METRICS: TrophyMetric[] = [
  {
    id: MATCH_COUNT_METRIC_ID,
    category: 'volume',
    icon: 'clapperboard',
    thresholds: {bronze: 1, silver: 25, gold: 250, diamond: 1000},
    measureEvent: measureMatch(() => true),
    texts: {
      pt: [
        'Luz, câmera, ação',
        'Termine {count} partidas',
        'Termine sua primeira partida',
      ],
      en: [
        'Lights, camera, action',
        'Finish {count} matches',
        'Finish your first match',
      ],
      es: [
        'Luces, cámara, acción',
        'Termina {count} partidas',
        'Termina tu primera partida',
      ],
    },
  },
  {
    id: 'correctAnswers',
    category: 'volume',
    icon: 'target',
    thresholds: {bronze: 25, silver: 250, gold: 2500, diamond: 10_000},
    measureEvent: countCorrectAnswers(),
    texts: {
      pt: ['Roteiro decorado', 'Acerte {count} perguntas diferentes'],
      en: ['Off book', 'Get {count} different questions right'],
      es: ['Guion memorizado', 'Acierta {count} preguntas distintas'],
    },
  },
  {
    id: 'dailyMatches',
    category: 'volume',
    icon: 'calendar',
    thresholds: {bronze: 3, silver: 30, gold: 100, diamond: 365},
    measureEvent: measureMatch(match => match.mode === 'daily'),
    texts: {
      pt: ['Sessão diária', 'Termine o quiz do dia {count} vezes'],
      en: ['The dailies', 'Finish the daily quiz {count} times'],
      es: ['Función diaria', 'Termina el quiz del día {count} veces'],
    },
  },
  {
    id: 'competitiveMatches',
    category: 'volume',
    icon: 'bolt',
    thresholds: {bronze: 3, silver: 25, gold: 100, diamond: 500},
    measureEvent: measureMatch(match => match.mode === 'competitive'),
    texts: {
      pt: ['Duelo ao sol', 'Termine {count} partidas competitivas'],
      en: ['High noon', 'Finish {count} competitive matches'],
      es: ['Duelo al sol', 'Termina {count} partidas competitivas'],
    },
  },
  {
    id: 'quoteMatches',
    category: 'volume',
    icon: 'quote',
    thresholds: {bronze: 3, silver: 10, gold: 30, diamond: 100},
    measureEvent: measureMatch(match => match.mode === 'quote'),
    texts: {
      pt: ['Frase de efeito', 'Termine {count} partidas de frases famosas'],
      en: ['Catchphrase', 'Finish {count} famous lines matches'],
      es: ['Frase de película', 'Termina {count} partidas de frases famosas'],
    },
  },
  {
    id: 'practiceMatches',
    category: 'volume',
    icon: 'masks',
    thresholds: {bronze: 3, silver: 25, gold: 100, diamond: 500},
    measureEvent: measureMatch(match => match.mode === 'practice'),
    texts: {
      pt: ['Ensaio geral', 'Termine {count} partidas de treino'],
      en: ['Dress rehearsal', 'Finish {count} practice matches'],
      es: ['Ensayo general', 'Termina {count} partidas de práctica'],
    },
  },
  {
    id: 'customMatches',
    category: 'volume',
    icon: 'camera',
    thresholds: {bronze: 1, silver: 10, gold: 50, diamond: 200},
    measureEvent: measureMatch(match => match.hasScope),
    texts: {
      pt: [
        'Versão do diretor',
        'Monte e termine {count} quizzes',
        'Monte um quiz e jogue até o fim',
      ],
      en: [
        'Director’s cut',
        'Build and finish {count} quizzes',
        'Build a quiz and finish it',
      ],
      es: [
        'Corte del director',
        'Crea y termina {count} quizzes',
        'Crea un quiz y termínalo',
      ],
    },
  },
  {
    id: 'longestMatch',
    category: 'volume',
    icon: 'clock',
    aggregation: 'max',
    thresholds: {bronze: 20, silver: 50, gold: 100, diamond: 200},
    measureEvent: measureMatch(match => match.results.length),
    texts: {
      pt: [
        'Longa-metragem',
        'Termine uma partida com pelo menos {count} perguntas',
      ],
      en: ['Feature length', 'Finish a match with at least {count} questions'],
      es: ['Largometraje', 'Termina una partida de al menos {count} preguntas'],
    },
  },
  {
    id: 'streak',
    category: 'volume',
    icon: 'flame',
    aggregation: 'max',
    thresholds: {bronze: 3, silver: 14, gold: 60, diamond: 365},
    measureEvent: measureProgress('streakDays'),
    texts: {
      pt: ['Cadeira cativa', 'Alcance uma sequência de {count} dias'],
      en: ['Reserved seat', 'Reach a {count}-day streak'],
      es: ['Butaca reservada', 'Alcanza una racha de {count} días'],
    },
  },
  {
    id: 'level',
    category: 'volume',
    icon: 'star',
    aggregation: 'max',
    thresholds: {bronze: 5, silver: 25, gold: 50, diamond: 99},
    measureEvent: measureProgress('level'),
    texts: {
      pt: ['Nasce uma estrela', 'Chegue ao nível {count}'],
      en: ['A star is born', 'Reach level {count}'],
      es: ['Nace una estrella', 'Llega al nivel {count}'],
    },
  },
  {
    id: 'globalPoints',
    category: 'volume',
    icon: 'ticket',
    aggregation: 'max',
    thresholds: {bronze: 500, silver: 5000, gold: 25_000, diamond: 100_000},
    measureEvent: measureProgress('globalPoints'),
    texts: {
      pt: ['Sucesso de bilheteria', 'Some {count} pontos no ranking geral'],
      en: ['Box office hit', 'Earn {count} points in the global ranking'],
      es: ['Éxito de taquilla', 'Suma {count} puntos en el ranking general'],
    },
  },
];
