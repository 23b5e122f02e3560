import type {HistoryFile} from '@/services/api/generated/api';
import {HistoryFileError} from './HistoryFileError';

// The server enforces the same limits; checking here saves the upload.
export const MAX_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
const MAX_FILE_COUNT = 20;

/** Headers and titles are not rows, and only the server can tell them apart. */
const MAX_LINE_COUNT = MAX_ROW_COUNT + 100;

const QUOTED_CELL = /"[^"]*"/g;
const NON_BLANK_LINE = /\w[^\r\n]*/;

export function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new HistoryFileError('tooLarge');
  }
}

/** Stops counting just past `MAX_LINE_COUNT`. */
function countLines({text}: HistoryFile): number {
  return (
    text.replace(QUOTED_CELL, '').split(NON_BLANK_LINE, MAX_LINE_COUNT + 2)
      .length - 1
  );
}

export function checkHistoryFiles(files: HistoryFile[]): void {
  if (files.length === 0) {
    throw new HistoryFileError('unsupported');
  }
  if (files.length > MAX_FILE_COUNT) {
    throw new HistoryFileError('tooManyFiles');
  }
  if (files.reduce((sum, file) => sum + countLines(file), 0) > MAX_LINE_COUNT) {
    throw new HistoryFileError('tooManyRows');
  }
}
