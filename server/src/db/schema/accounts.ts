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
import {LOCALES} from '../../i18n/locale.js';

export const THEMES = ['light', 'dark', 'system'] as const;
export const NOTIFICATION_TYPES = [
  'availability',
  'release',
  'streak',
  'daily',
  'trophy',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** A deleted account keeps its row, with `deletedAt` set and every personal field erased. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  displayName: text().notNull(),
  locale: text({enum: LOCALES}).notNull().default('pt'),
  theme: text({enum: THEMES}).notNull().default('system'),
  streamingServiceIds: text().array().notNull().default([]),
  limitAlertsToOwnServices: boolean().notNull().default(false),
  createdAt: timestamp({withTimezone: true}).notNull(),
  deletedAt: timestamp({withTimezone: true}),
});

export const notificationPrefs = pgTable(
  'notification_prefs',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({enum: NOTIFICATION_TYPES}).notNull(),
    enabled: boolean().notNull().default(false),
  },
  table => [primaryKey({columns: [table.userId, table.type]})],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

/** One row per email: a new code replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({withTimezone: true}).notNull(),
});

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
