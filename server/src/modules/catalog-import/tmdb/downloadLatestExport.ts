import {DateTime} from 'luxon';
import type {JobContext} from '../../../jobs/job.js';
import {joinUrl} from '../http/joinUrl.js';
import {describeRequestError, HttpStatusError} from '../http/requestErrors.js';
import {retryRequest} from '../http/retryRequest.js';
import {sendRequest} from '../http/sendRequest.js';
import {TmdbAccessError} from './createTmdbClient.js';
import type {TitleType} from './titleIds.js';

const EXPORT_NAMES = {movie: 'movie', series: 'tv_series'} as const;
/** A day's export appears at about 08:00 UTC. */
const MAX_EXPORT_AGE_DAYS = 3;
/** Object storage can answer 403 for a missing file. */
const MISSING_FILE_STATUSES = [403, 404];
const TIMEOUT_MS = 60_000;
const RETRY_LIMIT = 2;

/**
 * Returns the latest gzip file (about 30 MB for movies), or null if there is none.
 * It is not streamed, because a server closes a connection that is read at the database's pace.
 */
export async function downloadLatestExport(
  {catalogSources, clock}: JobContext,
  type: TitleType,
): Promise<Buffer | null> {
  const today = DateTime.fromJSDate(clock.getCurrentTime(), {zone: 'utc'});
  for (let ageDays = 0; ageDays <= MAX_EXPORT_AGE_DAYS; ageDays++) {
    const date = today.minus({days: ageDays}).toFormat('MM_dd_yyyy');
    const archive = await downloadFile(
      catalogSources.TMDB_EXPORT_URL,
      `${EXPORT_NAMES[type]}_ids_${date}.json.gz`,
    );
    if (archive) {
      return archive;
    }
  }
  return null;
}

async function downloadFile(
  exportUrl: string,
  fileName: string,
): Promise<Buffer | null> {
  try {
    return await retryRequest(
      () => sendRequest(joinUrl(exportUrl, fileName), {timeoutMs: TIMEOUT_MS}),
      RETRY_LIMIT,
    );
  } catch (error) {
    if (
      error instanceof HttpStatusError &&
      MISSING_FILE_STATUSES.includes(error.statusCode)
    ) {
      return null;
    }
    throw new TmdbAccessError(
      `Cannot download ${fileName} from ${exportUrl} (${describeRequestError(error)}). Check TMDB_EXPORT_URL and the network.`,
    );
  }
}
