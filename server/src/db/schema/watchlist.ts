import {
  bigint,
  boolean,
  date,
  index,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts.js';
import {titles} from './catalog.js';

export const WATCHLIST_STATES = ['waiting', 'available'] as const;

export const watchlistRevisions = pgSequence('watchlist_revisions');

export const watchlistItems = pgTable(
  'watchlist_items',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    titleId: text()
      .notNull()
      .references(() => titles.id),
    addedAt: timestamp({withTimezone: true}).notNull(),
    state: text({enum: WATCHLIST_STATES}).notNull().default('waiting'),
    /** The ids of the subscription services at `lastCheckedAt`. */
    providersFlatrate: text().array().notNull().default([]),
    hasRentOrBuy: boolean().notNull().default(false),
    /** Null unless the title became available while it was listed. */
    availableSince: date(),
    releaseDateBR: date(),
    lastCheckedAt: timestamp({withTimezone: true}).notNull(),
    notifiedProviderIds: text().array().notNull().default([]),
    releaseAlertsSent: text({enum: ['d7', 'd0']})
      .array()
      .notNull()
      .default([]),
    /** The time of the user's latest edit. Jobs never change it. */
    updatedAt: timestamp({withTimezone: true}).notNull(),
    deleted: boolean().notNull().default(false),
    revision: bigint({mode: 'number'}).notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.titleId]}),
    index('watchlist_items_revision').on(table.userId, table.revision),
  ],
);

export type WatchlistItemRow = typeof watchlistItems.$inferSelect;
