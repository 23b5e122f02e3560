import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts.js';
import {titles} from './catalog.js';

/** Each field has its own timestamp, because the latest edit wins per field. */
export const interactions = pgTable(
  'interactions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    titleId: text()
      .notNull()
      .references(() => titles.id),
    favorite: boolean().notNull().default(false),
    favoriteUpdatedAt: timestamp({withTimezone: true}),
    watched: boolean().notNull().default(false),
    watchedUpdatedAt: timestamp({withTimezone: true}),
  },
  table => [
    primaryKey({columns: [table.userId, table.titleId]}),
    index('interactions_favorites')
      .on(table.userId, table.favoriteUpdatedAt, table.titleId)
      .where(sql`favorite`),
    index('interactions_watched')
      .on(table.userId, table.watchedUpdatedAt, table.titleId)
      .where(sql`watched`),
  ],
);

export const ratings = pgTable(
  'ratings',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    titleId: text()
      .notNull()
      .references(() => titles.id),
    /** Null marks a deleted rating, whose `updatedAt` must outrank older edits. */
    stars: integer(),
    review: text(),
    createdAt: timestamp({withTimezone: true}).notNull(),
    updatedAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.titleId]}),
    index('ratings_updated_at').on(
      table.userId,
      table.updatedAt,
      table.titleId,
    ),
  ],
);

export const titleRatingAggregates = pgTable('title_rating_aggregates', {
  titleId: text()
    .primaryKey()
    .references(() => titles.id),
  count: integer().notNull(),
  sum: integer().notNull(),
});

export const resumeStates = pgTable('resume_states', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  lastTitleId: text().references(() => titles.id),
  updatedAt: timestamp({withTimezone: true}).notNull(),
});

/** The server time given to each recent edit, so that a retry gets the same one. */
export const receivedEdits = pgTable(
  'received_edits',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    titleId: text().notNull(),
    clientUpdatedAt: timestamp({withTimezone: true}).notNull(),
    /** Identifies the device. No foreign key: a retry can follow a new sign-in. */
    tokenHash: text().notNull(),
    clockOffsetMs: bigint({mode: 'number'}).notNull(),
    updatedAt: timestamp({withTimezone: true}).notNull(),
    receivedAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [
    primaryKey({
      name: 'received_edits_pk',
      columns: [
        table.userId,
        table.titleId,
        table.clientUpdatedAt,
        table.clockOffsetMs,
      ],
    }),
  ],
);

export type InteractionRow = typeof interactions.$inferSelect;
export type RatingRow = typeof ratings.$inferSelect;
export type ReceivedEditRow = typeof receivedEdits.$inferSelect;
