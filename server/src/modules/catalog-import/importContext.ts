import type {JobContext} from '../../jobs/job.js';
import {createTmdbClient, type TmdbClient} from './tmdb/createTmdbClient.js';

export interface ImportContext extends JobContext {
  /** One client per run, so that its requests share the rate limit. */
  tmdb: TmdbClient;
}

export function createImportContext(context: JobContext): ImportContext {
  return {...context, tmdb: createTmdbClient(context.catalogSources)};
}
