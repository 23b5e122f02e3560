import {range} from 'es-toolkit';

const MAX_LEVEL = 99;
const XP_COEFFICIENT = 50;
const XP_EXPONENT = 1.6;

/** The cumulative XP that each level needs; index 0 is level 1. */
export const LEVEL_MIN_XP = range(MAX_LEVEL).map(levelIndex =>
  Math.round(XP_COEFFICIENT * levelIndex ** XP_EXPONENT),
);

export function calculateLevel(xp: number): number {
  return LEVEL_MIN_XP.findLastIndex(minXp => minXp <= xp) + 1;
}
