import {sumBy} from 'es-toolkit';
import {ApiError} from '../../../http/apiError.js';
import {EMPTY_HISTORY, HISTORY_TOO_LARGE} from '../errors.js';
import type {HistoryRow} from '../historyRow.js';
import {MAX_BYTE_COUNT, MAX_ROW_COUNT} from '../limits.js';
import {mapInBatches} from '../mapInBatches.js';
import type {HistoryFile} from '../schemas.js';
import {createDateParser} from './createDateParser.js';
import {parseTable, type Table} from './parseTable.js';
import {readBackupRow} from './readBackupRow.js';
import {readImdbRow} from './readImdbRow.js';
import {readLetterboxdRow} from './readLetterboxdRow.js';
import {RecordReader} from './RecordReader.js';

const ROW_READERS = {
  backup: readBackupRow,
  imdb: readImdbRow,
  letterboxd: readLetterboxdRow,
};

async function parseTables(files: HistoryFile[]): Promise<Table[]> {
  if (sumBy(files, file => Buffer.byteLength(file.text)) > MAX_BYTE_COUNT) {
    throw new ApiError(HISTORY_TOO_LARGE);
  }
  const tables: Table[] = [];
  for (const file of files.filter(({text}) => text.trim() !== '')) {
    const rowCount = sumBy(tables, table => table.records.length);
    tables.push(await parseTable(file, MAX_ROW_COUNT - rowCount));
  }
  return tables;
}

function readTableRows(table: Table, now: Date): Promise<HistoryRow[]> {
  const context = {
    columns: table.columns,
    parseDate: createDateParser(table),
    importedAt: now.toISOString(),
  };
  return mapInBatches(table.records, record => {
    const reader = new RecordReader(record, context);
    const row = ROW_READERS[table.format](reader, table);
    return {...row, warnings: reader.warnings};
  });
}

/** Throws `AmbiguousFileError` for a file that needs an answer from the user. */
export async function readHistoryRows(
  files: HistoryFile[],
  now: Date,
): Promise<HistoryRow[]> {
  const rows: HistoryRow[] = [];
  for (const table of await parseTables(files)) {
    rows.push(...(await readTableRows(table, now)));
  }
  if (!rows.some(row => row.name)) {
    throw new ApiError(EMPTY_HISTORY);
  }
  return rows;
}
