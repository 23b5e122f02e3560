import {jobConfigSchema, loadConfig} from '../config.js';
import {checkDatabaseOrExit} from '../db/checkDatabase.js';
import {connectDatabase} from '../db/database.js';
import type {JobContext} from '../jobs/job.js';
import {createLogger} from '../logger.js';
import {systemClock} from '../time/clock.js';

/** Runs a command with the production dependencies; a failure is logged and sets the exit code. */
export async function runCommand(
  command: (context: JobContext) => Promise<void>,
): Promise<void> {
  const config = loadConfig(jobConfigSchema);
  await checkDatabaseOrExit(config.DATABASE_URL);
  const logger = createLogger();
  const database = connectDatabase(config.DATABASE_URL, logger);
  try {
    await command({
      database,
      logger,
      clock: systemClock,
      catalogSources: config,
    });
  } catch (error) {
    logger.error({err: error}, 'command failed');
    process.exitCode = 1;
  } finally {
    await database.$client.end();
  }
}
