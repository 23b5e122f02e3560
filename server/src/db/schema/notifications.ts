import {
  bigint,
  boolean,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {NOTIFICATION_TYPES, sessions, users} from './accounts.js';
import {titles} from './catalog.js';

/** The text is in the language that the user had at `createdAt`. */
export const notifications = pgTable(
  'notifications',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({enum: NOTIFICATION_TYPES}).notNull(),
    heading: text().notNull(),
    body: text().notNull(),
    titleId: text().references(() => titles.id),
    createdAt: timestamp({withTimezone: true}).notNull(),
    isRead: boolean().notNull().default(false),
  },
  table => [index('notifications_user').on(table.userId, table.id)],
);

/** Deleting the session, as sign-out does, deletes its device. */
export const pushDevices = pgTable(
  'push_devices',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    pushToken: text().notNull(),
    tokenHash: text()
      .notNull()
      .unique('push_devices_session')
      .references(() => sessions.tokenHash, {onDelete: 'cascade'}),
  },
  table => [primaryKey({columns: [table.userId, table.pushToken]})],
);

/**
 * The outbox: one row per device and unacknowledged notification. A cursor per
 * device would skip a notification that commits after one with a higher id.
 */
export const pendingDeliveries = pgTable(
  'pending_deliveries',
  {
    userId: uuid().notNull(),
    pushToken: text().notNull(),
    notificationId: bigint({mode: 'number'})
      .notNull()
      .references(() => notifications.id, {onDelete: 'cascade'}),
  },
  table => [
    primaryKey({
      columns: [table.userId, table.pushToken, table.notificationId],
    }),
    foreignKey({
      name: 'pending_deliveries_device',
      columns: [table.userId, table.pushToken],
      foreignColumns: [pushDevices.userId, pushDevices.pushToken],
    }).onDelete('cascade'),
    index('pending_deliveries_notification').on(table.notificationId),
  ],
);
