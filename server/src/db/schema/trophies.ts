import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts.js';

const userId = uuid()
  .notNull()
  .references(() => users.id);

/** The value of one metric in one scope. The four tiers share it as their progress. */
export const trophyCounters = pgTable(
  'trophy_counters',
  {userId, counterId: text().notNull(), value: integer().notNull()},
  table => [primaryKey({columns: [table.userId, table.counterId]})],
);

/** The events that count once per user, such as `titleRated:movie:603`. */
export const trophyEventKeys = pgTable(
  'trophy_event_keys',
  {userId, eventKey: text().notNull()},
  table => [primaryKey({columns: [table.userId, table.eventKey]})],
);

/** Unlocked trophies only. */
export const userTrophies = pgTable(
  'user_trophies',
  {
    userId,
    trophyId: text().notNull(),
    unlockedAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.trophyId]}),
    index('user_trophies_latest').on(
      table.userId,
      table.unlockedAt,
      table.trophyId,
    ),
  ],
);

/** The ranking periods whose final positions have been awarded. */
export const awardedPeriods = pgTable('awarded_periods', {
  period: text().primaryKey(),
});
