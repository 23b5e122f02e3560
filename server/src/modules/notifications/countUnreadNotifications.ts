import {and, eq, not} from 'drizzle-orm';
import {notifications} from '../../db/schema/notifications.js';
import type {RequestContext} from '../../http/defineRoute.js';

export async function countUnreadNotifications({
  database,
  userId,
}: Pick<RequestContext, 'database' | 'userId'>): Promise<number> {
  return database.$count(
    notifications,
    and(eq(notifications.userId, userId), not(notifications.isRead)),
  );
}
