import {pipeline} from 'node:stream/promises';
import {createGunzip} from 'node:zlib';
import {attempt} from 'es-toolkit';
import splitLines from 'split2';
import type {JobContext} from '../../../jobs/job.js';
import {downloadLatestExport} from './downloadLatestExport.js';
import {exportEntrySchema, type ExportEntry} from './resourceSchemas.js';
import type {TitleType} from './titleIds.js';

const BATCH_SIZE = 10_000;

/** Streams the latest daily id export to `saveEntries`. Resolves to false if there is none. */
export async function readExport(
  context: JobContext,
  type: TitleType,
  saveEntries: (entries: ExportEntry[]) => Promise<void>,
): Promise<boolean> {
  const archive = await downloadLatestExport(context, type);
  if (!archive) {
    context.logger.warn({type}, 'daily id export not found');
    return false;
  }
  await pipeline(
    [archive],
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
