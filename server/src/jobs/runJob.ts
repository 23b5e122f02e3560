import type {JobContext} from './job.js';
import {jobs} from './registry.js';

export async function runJob(
  context: JobContext,
  jobName: string,
): Promise<void> {
  const job = jobs.find(({name}) => name === jobName);
  if (!job) {
    throw new Error(
      `jobName must be one of ${jobs.map(({name}) => name).join(', ')}; received "${jobName}"`,
    );
  }
  const logger = context.logger.child({jobName});
  const startTimeMs = performance.now();
  const result = await job.run({...context, logger});
  logger.info(
    {result, durationMs: Math.round(performance.now() - startTimeMs)},
    'job finished',
  );
}
