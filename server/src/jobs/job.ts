import type {CatalogSourceConfig} from '../config.js';
import type {AppContext} from '../context.js';

export interface JobContext extends Pick<
  AppContext,
  'database' | 'clock' | 'logger'
> {
  catalogSources: CatalogSourceConfig;
}

export interface Job {
  name: string;
  /** A cron expression in America/Sao_Paulo. */
  schedule: string;
  /** Runs once after an outage that included its scheduled time. By default that run is skipped. */
  runsAfterOutage?: boolean;
  /** Must be idempotent: a failed or interrupted run is retried. */
  run(context: JobContext): Promise<unknown>;
}
