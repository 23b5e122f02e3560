import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type {
  MatchAnswer,
  StoredMatchScope,
} from '../../modules/matches/matchTypes.js';
import {users} from './accounts.js';

export const MATCH_MODES = [
  'daily',
  'competitive',
  'practice',
  'quote',
  'custom',
] as const;
export const MATCH_STATUSES = ['active', 'finished', 'abandoned'] as const;

export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    mode: text({enum: MATCH_MODES}).notNull(),
    /** Set for a custom match only. */
    scope: jsonb().$type<StoredMatchScope>(),
    status: text({enum: MATCH_STATUSES}).notNull().default('active'),
    offline: boolean().notNull().default(false),
    /** The device date for practice; otherwise the Brazil date on which the match started. */
    date: date().notNull(),
    questionIds: text().array().notNull(),
    /** In the order of `questionIds`; its length is the index of the current question. */
    answers: jsonb().$type<MatchAnswer[]>().notNull().default([]),
    /** When the current question was first served; null between questions. */
    questionServedAt: timestamp({withTimezone: true}),
    correctCount: integer().notNull().default(0),
    score: integer().notNull().default(0),
    xpGained: integer().notNull().default(0),
    /** The user's total XP when the match ended. */
    finalXp: integer(),
    unlockedTrophyIds: text().array().notNull().default([]),
    startedAt: timestamp({withTimezone: true}).notNull(),
    finishedAt: timestamp({withTimezone: true}),
  },
  table => [
    index('matches_user_date').on(table.userId, table.date),
    index('matches_active')
      .on(table.userId)
      .where(sql`status = 'active'`),
    uniqueIndex('matches_daily_attempt')
      .on(table.userId, table.date)
      .where(sql`mode = 'daily'`),
  ],
);

export const dailyQuizzes = pgTable('daily_quizzes', {
  /** A Brazil date. */
  date: date().primaryKey(),
  questionIds: text().array().notNull(),
});

export type MatchRow = typeof matches.$inferSelect;
