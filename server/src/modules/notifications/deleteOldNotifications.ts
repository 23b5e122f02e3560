import {lt} from 'drizzle-orm';
import {notifications} from '../../db/schema/notifications.js';
import type {JobContext} from '../../jobs/job.js';
import {toBrazilTime} from '../../time/brazilDate.js';

const RETENTION_DAYS = 90;

export async function deleteOldNotifications({
  database,
  clock,
}: JobContext): Promise<void> {
  const cutoffTime = toBrazilTime(clock.getCurrentTime())
    .minus({days: RETENTION_DAYS})
    .toJSDate();
  await database
    .delete(notifications)
    .where(lt(notifications.createdAt, cutoffTime));
}
