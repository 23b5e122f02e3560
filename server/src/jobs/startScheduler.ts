import {PgBoss} from 'pg-boss';
import {BRAZIL_TIME_ZONE} from '../time/brazilDate.js';
import type {JobContext} from './job.js';
import {jobs} from './registry.js';
import {runJob} from './runJob.js';

const STOP_TIMEOUT_MS = 10_000;

const QUEUE_OPTIONS = {
  // At most one active and one queued run, across all server instances.
  policy: 'stately',
  retryLimit: 3,
  retryDelay: 300,
  expireInSeconds: 12 * 60 * 60,
  // Detects a run whose instance died, so that another instance retries it.
  heartbeatSeconds: 120,
} as const;

interface Scheduler {
  stop(): Promise<void>;
}

export async function startScheduler(
  databaseUrl: string,
  context: JobContext,
): Promise<Scheduler> {
  const boss = new PgBoss({connectionString: databaseUrl, max: 2});
  boss.on('error', error =>
    context.logger.error({err: error}, 'scheduler failed'),
  );
  await boss.start();
  for (const {name, schedule, runsAfterOutage} of jobs) {
    await boss.createQueue(name, {...QUEUE_OPTIONS});
    await boss.schedule(name, schedule, null, {
      tz: BRAZIL_TIME_ZONE,
      missed: runsAfterOutage ? 'once' : 'skip',
    });
    await boss.work(name, {pollingIntervalSeconds: 30}, async () => {
      try {
        await runJob(context, name);
      } catch (error) {
        context.logger.error({err: error, jobName: name}, 'job failed');
        throw error;
      }
    });
  }
  return {stop: () => boss.stop({timeout: STOP_TIMEOUT_MS})};
}
