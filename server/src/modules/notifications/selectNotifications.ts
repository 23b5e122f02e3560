import {and, eq, type SQL} from 'drizzle-orm';
import {titles} from '../../db/schema/catalog.js';
import {notifications} from '../../db/schema/notifications.js';
import type {RequestContext} from '../../http/defineRoute.js';
import type {AppNotification} from './schemas.js';

export async function selectNotifications(
  {database, userId}: RequestContext,
  {
    where,
    orderBy,
    limit,
  }: {where: SQL | undefined; orderBy: SQL; limit: number},
): Promise<AppNotification[]> {
  const rows = await database
    .select({
      id: notifications.id,
      type: notifications.type,
      heading: notifications.heading,
      body: notifications.body,
      titleId: notifications.titleId,
      posterPath: titles.posterPath,
      createdAt: notifications.createdAt,
      isRead: notifications.isRead,
    })
    .from(notifications)
    .leftJoin(titles, eq(titles.id, notifications.titleId))
    .where(and(eq(notifications.userId, userId), where))
    .orderBy(orderBy)
    .limit(limit);
  return rows.map(row => ({
    ...row,
    id: String(row.id),
    createdAt: row.createdAt.toISOString(),
  }));
}
