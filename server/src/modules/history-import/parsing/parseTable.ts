import {CsvError, parse} from 'csv-parse/sync';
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

export interface Table extends Pick<Header, 'format' | 'columns'> {
  file: HistoryFile;
  /** Without the header and blank rows. */
  records: string[][];
}

function parseRecords({path, text}: HistoryFile, header: Header): string[][] {
  try {
    return parse(text.slice(header.offset), {
      delimiter: header.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      to: MAX_RECORD_COUNT,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new ApiError(describeMalformedCsv(path, Number(error.records) + 1))
      : error;
  }
}

export function parseTable(file: HistoryFile, maxRowCount: number): Table {
  const header = findHeader(file.text);
  if (!header) {
    throw new ApiError(describeUnknownFormat(file.path));
  }
  const allRecords = parseRecords(file, header);
  const records = allRecords
    .slice(1)
    .filter(record => record.some(cell => cell.trim() !== ''));
  if (records.length > maxRowCount || allRecords.length === MAX_RECORD_COUNT) {
    throw new ApiError(TOO_MANY_ROWS);
  }
  return {file, records, format: header.format, columns: header.columns};
}
