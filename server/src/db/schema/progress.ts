import {
  date,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts.js';

const TITLE_ACTIONS = ['rating', 'favorite', 'watched'] as const;

export type TitleAction = (typeof TITLE_ACTIONS)[number];

/** The level is a function of `xp`; the streak columns are recalculated from `streak_dates`. */
export const progress = pgTable('progress', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  xp: integer().notNull().default(0),
  /** The length of the run of dates that ends at `lastStreakDate`, even if it has expired. */
  streakDays: integer().notNull().default(0),
  lastStreakDate: date(),
  longestStreak: integer().notNull().default(0),
});

export const streakDates = pgTable(
  'streak_dates',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    date: date().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.date]})],
);

/** The ledger that limits each action's XP to once per title. */
export const titleXpAwards = pgTable(
  'title_xp_awards',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    titleId: text().notNull(),
    action: text({enum: TITLE_ACTIONS}).notNull(),
    awardedAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.titleId, table.action]})],
);
