import {lt} from 'drizzle-orm';
import {receivedEdits} from '../../db/schema/library.js';
import type {JobContext} from '../../jobs/job.js';
import {subtractDays} from '../../time/brazilDate.js';

const RETENTION_DAYS = 30;

export async function deleteOldReceivedEdits({
  database,
  clock,
}: JobContext): Promise<void> {
  const cutoffTime = subtractDays(clock.getCurrentTime(), RETENTION_DAYS);
  await database
    .delete(receivedEdits)
    .where(lt(receivedEdits.receivedAt, cutoffTime));
}
