import {normalizeName} from '../../search/normalizeName.js';
import {BACKUP_COLUMNS} from './backupFormat.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 16 * 1024;

const FORMATS = [
  {format: 'backup', requiredColumns: [BACKUP_COLUMNS.titleId]},
  {format: 'imdb', requiredColumns: ['const']},
  {format: 'letterboxd', requiredColumns: ['name', 'year']},
] as const;

export interface Header {
  format: (typeof FORMATS)[number]['format'];
  delimiter: string;
  /** Normalized with `normalizeName`. */
  columns: string[];
  /** The index in the text at which the header line starts. */
  offset: number;
}

/** Returns the first line that is the header of a known format; a title or a preamble can precede it. */
export function findHeader(text: string): Header | undefined {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).matchAll(/[^\r\n]+/g);
  for (const line of lines) {
    for (const delimiter of DELIMITERS) {
      const columns = line[0].split(delimiter).map(normalizeName);
      const match = FORMATS.find(({requiredColumns}) =>
        requiredColumns.every(column => columns.includes(column)),
      );
      if (match) {
        return {format: match.format, delimiter, columns, offset: line.index};
      }
    }
  }
  return undefined;
}
