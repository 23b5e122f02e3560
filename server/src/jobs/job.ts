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
  /** Must be idempotent: a failed or interrupted run is retried. */
  run(context: JobContext): Promise<unknown>;
}
