import {invariant, range} from 'es-toolkit';
import type {Locale} from '../../i18n/locale.js';
import {RANK_NAMES} from './rankNames.js';
import type {Level, LevelProgress} from './schemas.js';

const MAX_LEVEL = 99;
const XP_COEFFICIENT = 50;
const XP_EXPONENT = 1.6;

const LEVELS = range(1, MAX_LEVEL + 1);

/** Returns the cumulative XP that `level` needs. */
function calculateMinXp(level: number): number {
  return Math.round(XP_COEFFICIENT * (level - 1) ** XP_EXPONENT);
}

function getRankName(level: number, locale: Locale): string {
  const rankName = RANK_NAMES[level - 1];
  invariant(
    rankName,
    `level must be between 1 and ${MAX_LEVEL}, received ${level}`,
  );
  return rankName[locale];
}

export function calculateLevel(xp: number): number {
  return LEVELS.find(level => xp < calculateMinXp(level + 1)) ?? MAX_LEVEL;
}

export function getLevelProgress(xp: number, locale: Locale): LevelProgress {
  const level = calculateLevel(xp);
  return {
    xp,
    level,
    rankName: getRankName(level, locale),
    levelStartXp: calculateMinXp(level),
    nextLevelXp: level < MAX_LEVEL ? calculateMinXp(level + 1) : null,
  };
}

export function listLevels(locale: Locale): Level[] {
  return LEVELS.map(level => ({
    level,
    minXp: calculateMinXp(level),
    rankName: getRankName(level, locale),
  }));
}
