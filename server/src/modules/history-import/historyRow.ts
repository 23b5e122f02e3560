import type {TitleRow} from '../../db/schema/catalog.js';
import type {WarningType} from './schemas.js';

/** One CSV row of any format. Times are ISO strings in UTC, so they sort as text. */
export interface HistoryRow {
  name: string;
  year?: number;
  titleId?: string;
  imdbId?: string;
  /** The address of the film on Letterboxd; it tells namesakes apart. */
  filmUri?: string;
  type?: TitleRow['type'] | 'episode';
  listedAt?: string;
  watchedAt?: string;
  favoritedAt?: string;
  stars?: number;
  review?: string;
  ratedAt?: string;
  firstRatedAt?: string;
  /** A diary entry has the rating of one viewing, which the current rating supersedes. */
  isDiaryEntry?: boolean;
  isBackup?: boolean;
  warnings?: WarningType[];
}
