import type {HistoryRow} from '../historyRow.js';
import type {HistoryList} from '../schemas.js';
import {getListField, inferListFromPath} from './getListField.js';
import type {Table} from './parseTable.js';
import type {RecordReader} from './RecordReader.js';

const MAX_IMDB_RATING = 10;

// Localized exports translate the type. A dot stands for a letter that can have
// an accent, which is U+FFFD when the file is Windows-1252.
const EPISODE_TYPE = /.pis.d|folge/i;
const SERIES_TYPE = /s.rie/i;

function parseTitleType(text: string | undefined): HistoryRow['type'] {
  if (text === undefined) {
    return undefined;
  }
  if (EPISODE_TYPE.test(text)) {
    return 'episode';
  }
  return SERIES_TYPE.test(text) ? 'series' : 'movie';
}

function inferList({columns, file}: Table): HistoryList | undefined {
  if (columns.includes('position') || columns.includes('created')) {
    return 'watchlist';
  }
  return columns.includes('date rated') || columns.includes('your rating')
    ? 'watched'
    : inferListFromPath(file.path);
}

export function readImdbRow(reader: RecordReader, table: Table): HistoryRow {
  const imdbId = reader
    .readText('const')
    ?.toLowerCase()
    .match(/^tt\d{1,12}$/)?.[0];
  const stars = reader.readStars('your rating', MAX_IMDB_RATING);
  const ratedAt = reader.readTime('date rated');
  return {
    name:
      reader.readName('title') ||
      reader.readName('original title') ||
      (imdbId ?? ''),
    year: reader.readYear('year'),
    imdbId,
    type: parseTitleType(reader.readText('title type')),
    stars,
    ratedAt,
    watchedAt: stars ? ratedAt : undefined,
    [getListField(table.file, inferList(table))]:
      reader.readOptionalTime('created') ?? ratedAt,
  };
}
