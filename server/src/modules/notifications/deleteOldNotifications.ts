import {lt} from 'drizzle-orm';
import {notifications} from '../../db/schema/notifications.js';
import type {JobContext} from '../../jobs/job.js';
import {subtractDays} from '../../time/brazilDate.js';

const RETENTION_DAYS = 90;

export async function deleteOldNotifications({
  database,
  clock,
}: JobContext): Promise<void> {
  const cutoffTime = subtractDays(clock.getCurrentTime(), RETENTION_DAYS);
  await database
    .delete(notifications)
    .where(lt(notifications.createdAt, cutoffTime));
}
