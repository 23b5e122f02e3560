import {stringify} from 'csv-stringify/sync';
import {mapValues, startCase} from 'es-toolkit';
import type {RequestContext} from '../../http/defineRoute.js';
import {
  BACKUP_COLUMNS,
  escapeFormulas,
} from '../history-import/parsing/backupFormat.js';
import {listHistoryTitles} from './listHistoryTitles.js';

export async function createHistoryCsv(
  context: RequestContext,
): Promise<string> {
  return stringify(await listHistoryTitles(context), {
    // Excel reads a CSV as UTF-8 only when it has a byte-order mark.
    bom: true,
    header: true,
    columns: mapValues(BACKUP_COLUMNS, startCase),
    quoted_string: true,
    cast: {date: date => date.toISOString(), string: escapeFormulas},
  });
}
