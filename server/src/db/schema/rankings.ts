import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts.js';

/** A user has an entry in a period only after scoring in it, so `points` is positive. */
export const rankingEntries = pgTable(
  'ranking_entries',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    /** `global`, an ISO week such as `2027-W02`, or a month such as `2027-01`. */
    period: text().notNull(),
    /** Null after account deletion: the entry stays, so that other positions do not change. */
    userId: uuid().references(() => users.id),
    points: integer().notNull(),
  },
  table => [
    uniqueIndex('ranking_entries_user').on(table.userId, table.period),
    index('ranking_entries_order').on(table.period, table.points, table.id),
  ],
);

/** Counts a period's entries in the range from `points` to `points + bucketSize - 1`. */
export const rankingHistogram = pgTable(
  'ranking_histogram',
  {
    period: text().notNull(),
    bucketSize: integer().notNull(),
    points: integer().notNull(),
    userCount: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.period, table.bucketSize, table.points]}),
  ],
);
