import {defineRoute, type Route} from '../../http/defineRoute.js';
import {acknowledgeNotifications} from './acknowledgeNotifications.js';
import {listNotifications} from './listNotifications.js';
import {listPendingNotifications} from './listPendingNotifications.js';
import {markNotificationsRead} from './markNotificationsRead.js';
import {registerPushToken} from './registerPushToken.js';
import {
  acknowledgementSchema,
  historyQuerySchema,
  notificationPageSchema,
  pendingNotificationsSchema,
  pendingQuerySchema,
  pushTokenRegistrationSchema,
} from './schemas.js';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/push-token',
    operationId: 'registerPushToken',
    summary: "Registers the session's device for future notifications",
    body: pushTokenRegistrationSchema,
    handleRequest: (context, {body}) =>
      registerPushToken(context, body.pushToken),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/pending',
    operationId: 'listPendingNotifications',
    summary:
      'Lists the notifications that a device has not acknowledged, oldest first',
    query: pendingQuerySchema,
    response: pendingNotificationsSchema,
    handleRequest: async (context, {query}) => ({
      items: await listPendingNotifications(context, query.pushToken),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/acknowledge',
    operationId: 'acknowledgeNotifications',
    summary: 'Records that a device has displayed the notifications',
    body: acknowledgementSchema,
    handleRequest: (context, {body}) => acknowledgeNotifications(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'Lists the notifications sent to the user, newest first',
    query: historyQuerySchema,
    response: notificationPageSchema,
    handleRequest: (context, {query}) =>
      listNotifications(context, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: "Marks all of the user's notifications as read",
    handleRequest: markNotificationsRead,
  }),
];
