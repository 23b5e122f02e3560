import {invariant} from 'es-toolkit';
import {z} from 'zod';
import {MATCH_MODES, type MatchRow} from '../../db/schema/matches.js';
import {addDays, toBrazilDate, type IsoDate} from '../../time/brazilDate.js';

export const MIN_QUESTION_COUNT = 5;
export const DEFAULT_QUESTION_COUNT = 10;
export const QUESTION_TIMEOUT_MS = 30_000;
export const LATENCY_TOLERANCE_MS = 2_000;
export const PRACTICE_XP = 2;

const RANKED_XP = 10;
const MS_PER_BONUS_POINT = 3_000;

export const matchModeSchema = z.enum(MATCH_MODES).meta({id: 'MatchMode'});

type RulesMode = Exclude<MatchRow['mode'], 'custom'>;
type MatchSettings = Pick<MatchRow, 'mode' | 'scope'>;

interface MatchRules {
  isTimed: boolean;
  isRanked: boolean;
  creditsStreak: boolean;
}

const COMPETITIVE_RULES = {isTimed: true, isRanked: true, creditsStreak: false};

const RULES_BY_MODE: Record<RulesMode, MatchRules> = {
  daily: {isTimed: false, isRanked: true, creditsStreak: true},
  practice: {isTimed: false, isRanked: false, creditsStreak: true},
  competitive: COMPETITIVE_RULES,
  quote: COMPETITIVE_RULES,
};

/** A custom match follows the rules of the mode in its scope. */
export function getRulesMode({mode, scope}: MatchSettings): RulesMode {
  if (mode !== 'custom') {
    return mode;
  }
  invariant(scope, 'scope must be set when mode is custom');
  return scope.mode;
}

export function getMatchRules(match: MatchSettings): MatchRules {
  return RULES_BY_MODE[getRulesMode(match)];
}

function calculateSpeedBonus(elapsedMs: number): number {
  return Math.floor(calculateRemainingMs(elapsedMs) / MS_PER_BONUS_POINT);
}

export function calculateRemainingMs(elapsedMs: number): number {
  return Math.max(0, QUESTION_TIMEOUT_MS - elapsedMs);
}

/** Returns the XP of a correct answer. */
export function calculateAnswerXp(
  rules: MatchRules,
  elapsedMs: number,
): number {
  if (!rules.isRanked) {
    return PRACTICE_XP;
  }
  return RANKED_XP + (rules.isTimed ? calculateSpeedBonus(elapsedMs) : 0);
}

/** Returns the time since the current question was served, or 0 between questions. */
export function getElapsedMs({questionServedAt}: MatchRow, now: Date): number {
  // Another instance's clock can be slightly ahead of this one's.
  return Math.max(0, now.getTime() - (questionServedAt ?? now).getTime());
}

export function isQuestionOverdue(match: MatchRow, now: Date): boolean {
  return (
    getMatchRules(match).isTimed &&
    getElapsedMs(match, now) > QUESTION_TIMEOUT_MS + LATENCY_TOLERANCE_MS
  );
}

/** Returns the streak date of a practice match: `deviceDate`, at most one day after the Brazil date. */
export function getPracticeDate(
  deviceDate: IsoDate | undefined,
  now: Date,
): IsoDate {
  const today = toBrazilDate(now);
  const date = deviceDate ?? today;
  return date > today ? addDays(today, 1) : date;
}

export function countServedQuestions(match: MatchRow): number {
  return match.answers.length + (match.questionServedAt ? 1 : 0);
}
