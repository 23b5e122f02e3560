import {z} from 'zod';
import {MATCH_MODES, type MatchRow} from '../../db/schema/matches.js';

export const DEFAULT_QUESTION_COUNT = 10;
export const QUESTION_TIMEOUT_MS = 30_000;
export const LATENCY_TOLERANCE_MS = 2_000;
export const PRACTICE_XP = 2;

const RANKED_XP = 10;
const MS_PER_BONUS_POINT = 3_000;

export const matchModeSchema = z.enum(MATCH_MODES).meta({id: 'MatchMode'});

interface MatchRules {
  isTimed: boolean;
  isRanked: boolean;
  creditsStreak: boolean;
}

const COMPETITIVE_RULES = {isTimed: true, isRanked: true, creditsStreak: false};

const RULES_BY_MODE: Record<MatchRow['mode'], MatchRules> = {
  daily: {isTimed: false, isRanked: true, creditsStreak: true},
  practice: {isTimed: false, isRanked: false, creditsStreak: true},
  competitive: COMPETITIVE_RULES,
  quote: COMPETITIVE_RULES,
  custom: COMPETITIVE_RULES,
};

export function getMatchRules({
  mode,
  scope,
}: Pick<MatchRow, 'mode' | 'scope'>): MatchRules {
  return RULES_BY_MODE[scope?.mode ?? mode];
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
