import {pipeline} from 'node:stream/promises';
import {createGunzip} from 'node:zlib';
import {attempt} from 'es-toolkit';
import ky from 'ky';
import {DateTime} from 'luxon';
import splitLines from 'split2';
import type {JobContext} from '../../../jobs/job.js';
import {exportEntrySchema, type ExportEntry} from './resourceSchemas.js';
import type {TitleType} from './titleIds.js';

const EXPORT_NAMES = {movie: 'movie', series: 'tv_series'} as const;
/** A day's export appears at about 08:00 UTC. */
const MAX_EXPORT_AGE_DAYS = 3;
/** Object storage can answer 403 for a missing file. */
const MISSING_FILE_STATUSES = [403, 404];
const BATCH_SIZE = 10_000;
const TIMEOUT_MS = 60_000;

/** Streams the latest daily id export to `saveEntries`. Resolves to false if there is none. */
export async function readExport(
  context: JobContext,
  type: TitleType,
  saveEntries: (entries: ExportEntry[]) => Promise<void>,
): Promise<boolean> {
  const body = await downloadLatestExport(context, type);
  if (!body) {
    context.logger.warn({type}, 'daily id export not found');
    return false;
  }
  await pipeline(
    body,
    createGunzip(),
    splitLines(),
    async (lines: AsyncIterable<string>) => {
      const entries: ExportEntry[] = [];
      for await (const line of lines) {
        const [, entry] = attempt(() =>
          exportEntrySchema.parse(JSON.parse(line)),
        );
        if (entry) {
          entries.push(entry);
        } else if (line) {
          context.logger.warn({type, line}, 'invalid export line skipped');
        }
        if (entries.length === BATCH_SIZE) {
          await saveEntries(entries.splice(0));
        }
      }
      await saveEntries(entries);
    },
  );
  return true;
}

async function downloadLatestExport(
  {catalogSources, clock}: JobContext,
  type: TitleType,
): Promise<Response['body']> {
  const today = DateTime.fromJSDate(clock.getCurrentTime(), {zone: 'utc'});
  for (let ageDays = 0; ageDays <= MAX_EXPORT_AGE_DAYS; ageDays++) {
    const date = today.minus({days: ageDays}).toFormat('MM_dd_yyyy');
    const response = await ky.get(`${EXPORT_NAMES[type]}_ids_${date}.json.gz`, {
      prefixUrl: catalogSources.TMDB_EXPORT_URL,
      timeout: TIMEOUT_MS,
      throwHttpErrors: status => !MISSING_FILE_STATUSES.includes(status),
    });
    if (response.ok) {
      return response.body;
    }
    await response.body?.cancel();
  }
  return null;
}
