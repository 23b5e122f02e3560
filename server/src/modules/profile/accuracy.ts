import {orderBy} from 'es-toolkit';
import type {Locale} from '../../i18n/locale.js';
import {toGenres} from '../catalog/genres.js';
import type {CounterValues} from '../trophies/counterValues.js';
import {ACCURACY_METRICS} from '../trophies/definitions/accuracyMetrics.js';
import {GENRE_SCOPES} from '../trophies/definitions/genreScopes.js';
import {getCounterId} from '../trophies/definitions/getCounterId.js';
import type {Accuracy, GenreAccuracy} from './schemas.js';

const BEST_GENRE_COUNT = 3;
/** Below this, one correct guess would outrank a genre that the user knows. */
const MIN_GENRE_ANSWER_COUNT = 10;

const {attempts, correctAttempts, genreAttempts, genreCorrectAttempts} =
  ACCURACY_METRICS;

function toAccuracy(answerCount = 0, correctCount = 0): Accuracy | null {
  if (answerCount === 0) {
    return null;
  }
  const percent = Math.round((100 * correctCount) / answerCount);
  return {answerCount, correctCount, percent};
}

export function getOverallAccuracy(
  counterValues: CounterValues,
): Accuracy | null {
  return toAccuracy(
    counterValues[attempts.id],
    counterValues[correctAttempts.id],
  );
}

export function findBestGenres(
  counterValues: CounterValues,
  locale: Locale,
): GenreAccuracy[] {
  const genres = GENRE_SCOPES.flatMap(scope => {
    const accuracy = toAccuracy(
      counterValues[getCounterId(genreAttempts.id, scope.id)],
      counterValues[getCounterId(genreCorrectAttempts.id, scope.id)],
    );
    return accuracy?.correctCount &&
      accuracy.answerCount >= MIN_GENRE_ANSWER_COUNT
      ? toGenres([scope.genreId], locale).map(genre => ({genre, accuracy}))
      : [];
  });
  return orderBy(
    genres,
    [({accuracy}) => accuracy.percent, ({accuracy}) => accuracy.answerCount],
    ['desc', 'desc'],
  ).slice(0, BEST_GENRE_COUNT);
}
