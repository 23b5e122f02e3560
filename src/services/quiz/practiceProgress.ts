import type {
  Level,
  LevelProgress,
  Progress,
} from '@/services/api/generated/api';
import type {Write} from '@/services/sync/writes';
import {addDays, type IsoDate} from '@/utils/calendarDates';

// These functions predict what the server reports once the unsent practice
// matches arrive. Applying a match that `progress` already includes changes nothing.

type PracticeWrite = Extract<Write, {type: 'practiceMatch'}>;

export const INITIAL_PROGRESS: Progress = {
  xp: 0,
  level: 1,
  rankName: '',
  levelStartXp: 0,
  nextLevelXp: null,
  streakDays: 0,
  longestStreak: 0,
  lastStreakDate: null,
  isStreakAtRisk: false,
  recentStreakDates: [],
};

export function findLevelProgress(levels: Level[], xp: number): LevelProgress {
  const current = levels.filter(({minXp}) => minXp <= xp).at(-1);
  if (!current) {
    throw new Error(`levels has no entry for xp ${xp}`);
  }
  return {
    xp,
    level: current.level,
    rankName: current.rankName,
    levelStartXp: current.minXp,
    nextLevelXp: levels.find(({minXp}) => minXp > xp)?.minXp ?? null,
  };
}

export function addStreakDate(progress: Progress, date: IsoDate): Progress {
  const {lastStreakDate} = progress;
  const recentStreakDates = [...new Set([...progress.recentStreakDates, date])];
  if (lastStreakDate !== null && date <= lastStreakDate) {
    return {...progress, recentStreakDates};
  }
  const streakDays =
    lastStreakDate === addDays(date, -1) ? progress.streakDays + 1 : 1;
  return {
    ...progress,
    streakDays,
    longestStreak: Math.max(progress.longestStreak, streakDays),
    lastStreakDate: date,
    recentStreakDates,
  };
}

export function applyPracticeWrites(
  progress: Progress,
  writes: PracticeWrite[],
  levels: Level[],
  today: IsoDate,
): Progress {
  const xp = Math.max(progress.xp, ...writes.map(write => write.totalXp));
  const streak = writes
    .filter(({upload}) => !upload.abandoned)
    .map(({upload}) => upload.deviceDate)
    .reduce(addStreakDate, progress);
  const yesterday = addDays(today, -1);
  return {
    ...streak,
    ...findLevelProgress(levels, xp),
    streakDays:
      (streak.lastStreakDate ?? '') < yesterday ? 0 : streak.streakDays,
    isStreakAtRisk: streak.lastStreakDate === yesterday,
  };
}
