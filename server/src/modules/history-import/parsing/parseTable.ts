import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {CsvError, parse} from 'csv-parse';
import {ApiError} from '../../../http/apiError.js';
import {
  describeMalformedCsv,
  describeUnknownFormat,
  TOO_MANY_ROWS,
} from '../errors.js';
import {MAX_ROW_COUNT} from '../limits.js';
import type {HistoryFile} from '../schemas.js';
import {findHeader, type Header} from './findHeader.js';

/** Parsing stops here. It leaves room for the rows of bare delimiters that spreadsheets write. */
const MAX_RECORD_COUNT = 3 * MAX_ROW_COUNT;
const CHUNK_BYTE_COUNT = 16 * 1024;

export interface Table extends Pick<Header, 'format' | 'columns'> {
  file: HistoryFile;
  /** Without the header and blank rows. */
  records: string[][];
}

/** The event loop runs between chunks. */
async function* splitIntoChunks(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await setImmediate();
    yield bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
  }
}

async function parseRecords(
  {path, text}: HistoryFile,
  header: Header,
): Promise<string[][]> {
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
  });
  try {
    return await Readable.from(splitIntoChunks(text.slice(header.offset)))
      .pipe(parser)
      .take(MAX_RECORD_COUNT)
      .toArray();
  } catch (error) {
    throw error instanceof CsvError
      ? new ApiError(describeMalformedCsv(path, Number(error.records) + 1))
      : error;
  }
}

export async function parseTable(
  file: HistoryFile,
  maxRowCount: number,
): Promise<Table> {
  const header = findHeader(file.text);
  if (!header) {
    throw new ApiError(describeUnknownFormat(file.path));
  }
  const allRecords = await parseRecords(file, header);
  const records = allRecords
    .slice(1)
    .filter(record => record.some(cell => cell.trim() !== ''));
  if (records.length > maxRowCount || allRecords.length === MAX_RECORD_COUNT) {
    throw new ApiError(TOO_MANY_ROWS);
  }
  return {file, records, format: header.format, columns: header.columns};
}
