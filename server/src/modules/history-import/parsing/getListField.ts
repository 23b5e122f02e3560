import {normalizeName} from '../../search/normalizeName.js';
import {AmbiguousFileError} from '../errors.js';
import type {HistoryFile, HistoryList} from '../schemas.js';

const LIST_FIELDS = {
  watchlist: 'listedAt',
  watched: 'watchedAt',
  favorites: 'favoritedAt',
} as const;

/** These match a normalized file name, such as `watched 1 csv`. Letterboxd's likes are in `films.csv`. */
const FILE_NAME_PATTERNS: {list: HistoryList; pattern: RegExp}[] = [
  {list: 'watchlist', pattern: /\bwatchlist\d*\b/},
  {list: 'watched', pattern: /\bwatched\d*\b/},
  {list: 'favorites', pattern: /\blikes\b|^films[ \d]* csv$/},
];

export function inferListFromPath(path: string): HistoryList | undefined {
  const fileName = normalizeName(path.slice(path.lastIndexOf('/') + 1));
  const [match, otherMatch] = FILE_NAME_PATTERNS.filter(({pattern}) =>
    pattern.test(fileName),
  );
  return otherMatch ? undefined : match?.list;
}

/** Returns the `HistoryRow` field for the list that the user chose, else for `inferredList`. */
export function getListField(
  file: HistoryFile,
  inferredList: HistoryList | undefined,
): (typeof LIST_FIELDS)[HistoryList] {
  const list = file.list ?? inferredList;
  if (!list) {
    throw new AmbiguousFileError(file, 'list');
  }
  return LIST_FIELDS[list];
}
