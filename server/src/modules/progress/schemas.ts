import {z} from 'zod';

export const levelSchema = z
  .object({level: z.int(), minXp: z.int(), rankName: z.string()})
  .meta({id: 'Level'});

export type Level = z.infer<typeof levelSchema>;

export const levelProgressSchema = z
  .object({
    xp: z.int(),
    level: z.int(),
    rankName: z.string(),
    levelStartXp: z.int(),
    nextLevelXp: z.int().nullable().describe('Null at the last level.'),
  })
  .meta({id: 'LevelProgress'});

export type LevelProgress = z.infer<typeof levelProgressSchema>;

export const progressSchema = z
  .object({
    ...levelProgressSchema.shape,
    streakDays: z.int(),
    longestStreak: z.int(),
    lastStreakDate: z.iso.date().nullable(),
    isStreakAtRisk: z.boolean(),
    recentStreakDates: z
      .array(z.iso.date())
      .describe('The credited dates of the last 14 days, oldest first.'),
  })
  .meta({id: 'Progress'});

export type Progress = z.infer<typeof progressSchema>;
