import {
  boolean,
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
  table => [primaryKey({columns: [table.userId, table.titleId]})],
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
  table => [primaryKey({columns: [table.userId, table.titleId]})],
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
