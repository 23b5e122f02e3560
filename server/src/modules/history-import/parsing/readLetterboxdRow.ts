import {compile} from 'html-to-text';
import type {HistoryRow} from '../historyRow.js';
import type {HistoryList} from '../schemas.js';
import {getListField, inferListFromPath} from './getListField.js';
import type {Table} from './parseTable.js';
import type {RecordReader} from './RecordReader.js';

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: {maxDepth: 100},
  selectors: [
    {
      selector: 'a',
      options: {linkBrackets: ['(', ')'], hideLinkHrefIfSameAsText: true},
    },
  ],
});

function inferList({columns, file}: Table): HistoryList | undefined {
  if (columns.includes('rating') || columns.includes('watched date')) {
    return 'watched';
  }
  // The user names a custom list freely, as in `never-watched.csv`.
  return columns.includes('position')
    ? undefined
    : inferListFromPath(file.path);
}

export function readLetterboxdRow(
  reader: RecordReader,
  table: Table,
): HistoryRow {
  const isDiaryEntry = table.columns.includes('watched date');
  const loggedAt = reader.readTime('date');
  const reviewHtml = reader.readText('review')?.replace(/\r\n?/g, '\n');
  return {
    name: reader.readName('name'),
    year: reader.readYear('year'),
    // In the diary and the reviews, the address is the entry's.
    filmUri: isDiaryEntry ? undefined : reader.readText('letterboxd uri'),
    [getListField(table.file, inferList(table))]:
      reader.readOptionalTime('watched date') ?? loggedAt,
    stars: reader.readStars('rating'),
    review: reviewHtml && convertHtmlToText(reviewHtml).trim(),
    ratedAt: loggedAt,
    isDiaryEntry,
  };
}
