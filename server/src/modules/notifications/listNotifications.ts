import {desc, lt} from 'drizzle-orm';
import {notifications} from '../../db/schema/notifications.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {toPage} from '../../http/paging.js';
import type {NotificationPage} from './schemas.js';
import {selectNotifications} from './selectNotifications.js';

const PAGE_SIZE = 30;

export async function listNotifications(
  context: RequestContext,
  cursor: string | undefined,
): Promise<NotificationPage> {
  const rows = await selectNotifications(context, {
    where: cursor ? lt(notifications.id, Number(cursor)) : undefined,
    orderBy: desc(notifications.id),
    limit: PAGE_SIZE + 1,
  });
  return toPage(rows, PAGE_SIZE, row => row.id);
}
