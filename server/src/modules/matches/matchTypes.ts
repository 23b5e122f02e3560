import type {QuizScope} from '../questions/schemas.js';

// The shapes of the JSON columns of `matches`.

export interface MatchAnswer {
  /** The chosen option; null for a timeout. */
  index: number | null;
  ms: number;
  isCorrect: boolean;
  xp: number;
  points: number;
}

export type StoredMatchScope = QuizScope & {mode: 'competitive' | 'practice'};
