import type {EventContext, Metric} from './definitionTypes.js';
import {GENRE_SCOPES} from './genreScopes.js';

function countAttempt({event}: EventContext): number {
  return Number(event.type === 'questionAnswered');
}

function countCorrectAttempt({event}: EventContext): number {
  return Number(event.type === 'questionAnswered' && event.isCorrect);
}

/** These unlock nothing and include repeated questions. They spare the profile a scan of every match. */
export const ACCURACY_METRICS = {
  attempts: {id: 'attempts', measureEvent: countAttempt},
  correctAttempts: {id: 'correctAttempts', measureEvent: countCorrectAttempt},
  genreAttempts: {
    id: 'genreAttempts',
    scopes: GENRE_SCOPES,
    measureEvent: countAttempt,
  },
  genreCorrectAttempts: {
    id: 'genreCorrectAttempts',
    scopes: GENRE_SCOPES,
    measureEvent: countCorrectAttempt,
  },
} satisfies Record<string, Metric>;
