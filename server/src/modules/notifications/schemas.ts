import {z} from 'zod';
import {NOTIFICATION_TYPES} from '../../db/schema/accounts.js';

export const MAX_PENDING_NOTIFICATIONS = 500;

const notificationIdSchema = z.string().regex(/^\d{1,15}$/);
const pushTokenSchema = z.string().regex(/^[!-~]{1,512}$/);

export const pushTokenRegistrationSchema = z
  .object({pushToken: pushTokenSchema})
  .meta({id: 'PushTokenRegistration'});

export const pendingQuerySchema = z.object({pushToken: pushTokenSchema});

export const acknowledgementSchema = z
  .object({
    pushToken: pushTokenSchema,
    notificationIds: z
      .array(notificationIdSchema)
      .max(MAX_PENDING_NOTIFICATIONS),
  })
  .meta({id: 'NotificationAcknowledgement'});

export const historyQuerySchema = z.object({
  cursor: notificationIdSchema.optional(),
});

const appNotificationSchema = z
  .object({
    id: z.string(),
    type: z.enum(NOTIFICATION_TYPES).meta({id: 'NotificationType'}),
    heading: z.string(),
    body: z.string(),
    titleId: z.string().nullable(),
    posterPath: z.string().nullable(),
    createdAt: z.iso.datetime(),
    isRead: z.boolean(),
  })
  .meta({id: 'AppNotification'});

export const pendingNotificationsSchema = z
  .object({items: z.array(appNotificationSchema)})
  .meta({id: 'PendingNotifications'});

export const notificationPageSchema = z
  .object({
    items: z.array(appNotificationSchema),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'NotificationPage'});

export type AppNotification = z.infer<typeof appNotificationSchema>;
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
export type NotificationPage = z.infer<typeof notificationPageSchema>;
