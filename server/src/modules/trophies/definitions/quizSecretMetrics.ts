import {defineSecretMetric} from './defineSecretMetric.js';
import type {MeasureEvent, TrophyMetric} from './definitionTypes.js';
import {measureMatch} from './measures.js';

const LATE_ANSWER_MS = 28_000;
const MIN_PATTERN_LENGTH = 5;
const COMEBACK_MISTAKE_COUNT = 3;

/** Counts the matches in which every answer has the result that `getExpectedResult` gives. */
function countResultPattern(
  getExpectedResult: (questionIndex: number, results: boolean[]) => boolean,
): MeasureEvent {
  return measureMatch(
    ({results}) =>
      results.length >= MIN_PATTERN_LENGTH &&
      results.every(
        (isCorrect, index) => isCorrect === getExpectedResult(index, results),
      ),
  );
}

export const QUIZ_SECRET_METRICS: TrophyMetric[] = [
  defineSecretMetric(9, {
    category: 'performance',
    tier: 'bronze',
    icon: 'masks',
    measureEvent: countResultPattern(() => false),
    texts: {
      pt: ['Framboesa de Ouro', 'Erre todas as perguntas de uma partida'],
      en: ['Golden Raspberry', 'Miss every question in a match'],
      es: ['Frambuesa de Oro', 'Falla todas las preguntas de una partida'],
    },
  }),
  defineSecretMetric(10, {
    category: 'performance',
    tier: 'gold',
    icon: 'flame',
    measureEvent: countResultPattern(index => index >= COMEBACK_MISTAKE_COUNT),
    texts: {
      pt: [
        'Reviravolta',
        'Erre as três primeiras perguntas e acerte todas as outras',
      ],
      en: [
        'Plot twist',
        'Miss the first three questions, then get all the others right',
      ],
      es: [
        'Giro de guion',
        'Falla las tres primeras preguntas y acierta todas las demás',
      ],
    },
  }),
  defineSecretMetric(11, {
    category: 'performance',
    tier: 'silver',
    icon: 'compass',
    measureEvent: countResultPattern(
      (index, results) => index < results.length - 1,
    ),
    texts: {
      pt: ['Cabiam dois na porta', 'Erre só a última pergunta de uma partida'],
      en: [
        'Room for two on that door',
        'Miss only the last question of a match',
      ],
      es: [
        'Cabían dos en la puerta',
        'Falla solo la última pregunta de una partida',
      ],
    },
  }),
  defineSecretMetric(12, {
    category: 'performance',
    tier: 'silver',
    icon: 'masks',
    measureEvent: countResultPattern(
      (index, [firstResult]) => (index % 2 === 0) === firstResult,
    ),
    texts: {
      pt: [
        'O médico e o monstro',
        'Alterne acertos e erros do começo ao fim de uma partida',
      ],
      en: [
        'Jekyll and Hyde',
        'Alternate right and wrong answers for a whole match',
      ],
      es: [
        'Jekyll y Hyde',
        'Alterna aciertos y errores durante toda una partida',
      ],
    },
  }),
  defineSecretMetric(13, {
    category: 'performance',
    tier: 'silver',
    icon: 'clock',
    measureEvent: ({event}) =>
      Number(
        event.type === 'questionAnswered' &&
          event.isCorrect &&
          (event.elapsedMs ?? 0) >= LATE_ANSWER_MS,
      ),
    texts: {
      pt: [
        'Corte o fio vermelho',
        'Acerte uma pergunta nos últimos 2 segundos',
      ],
      en: ['Cut the red wire', 'Get a question right in the last 2 seconds'],
      es: [
        'Corta el cable rojo',
        'Acierta una pregunta en los últimos 2 segundos',
      ],
    },
  }),
];
