import {calculateAnswerXp, getElapsedMs, getMatchRules} from './matchRules.js';
import type {MatchState} from './matchStore.js';
import type {MatchAnswer} from './matchTypes.js';

/**
 * Timed matches can be replayed without limit, so there a question whose answer
 * the user has seen earns no points. The daily quiz scores the same for everyone.
 */
export function isRepeatQuestion(match: MatchState): boolean {
  return getMatchRules(match).isTimed && match.isAnswerKnown;
}

/** Scores an answer to the current question of `match`. */
export function scoreAnswer(
  match: MatchState,
  {
    optionIndex,
    correctIndex,
  }: {optionIndex: number | null; correctIndex: number},
  now: Date,
): MatchAnswer {
  const rules = getMatchRules(match);
  const ms = getElapsedMs(match, now);
  const isCorrect = optionIndex === correctIndex;
  const xp = isCorrect ? calculateAnswerXp(rules, ms) : 0;
  const points = rules.isRanked && !isRepeatQuestion(match) ? xp : 0;
  return {index: optionIndex, ms, isCorrect, xp, points};
}
