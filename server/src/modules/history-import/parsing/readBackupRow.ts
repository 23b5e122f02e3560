import type {HistoryRow} from '../historyRow.js';
import {BACKUP_COLUMNS, unescapeFormulas} from './backupFormat.js';
import type {RecordReader} from './RecordReader.js';

/** A rating does not imply watched here: the user can have unmarked a rated title. */
export function readBackupRow(reader: RecordReader): HistoryRow {
  const titleId = reader.readName(BACKUP_COLUMNS.titleId).toLowerCase();
  const review = reader.readText(BACKUP_COLUMNS.review);
  return {
    name: unescapeFormulas(reader.readName(BACKUP_COLUMNS.name)) || titleId,
    year: reader.readYear(BACKUP_COLUMNS.year),
    titleId: titleId || undefined,
    imdbId: reader.readText(BACKUP_COLUMNS.imdbId)?.toLowerCase(),
    listedAt: reader.readOptionalTime(BACKUP_COLUMNS.listedAt),
    watchedAt: reader.readOptionalTime(BACKUP_COLUMNS.watchedAt),
    favoritedAt: reader.readOptionalTime(BACKUP_COLUMNS.favoritedAt),
    stars: reader.readStars(BACKUP_COLUMNS.stars),
    review: review && unescapeFormulas(review),
    ratedAt: reader.readTime(BACKUP_COLUMNS.ratedAt),
    firstRatedAt: reader.readOptionalTime(BACKUP_COLUMNS.firstRatedAt),
    isBackup: true,
  };
}
