import type supertest from 'supertest';
import type {ExportFormat} from '../src/modules/account-data/schemas.js';
import type {
  HistoryFile,
  HistoryPreview,
} from '../src/modules/history-import/schemas.js';
import type {LibraryList, LibraryPage} from '../src/modules/ratings/schemas.js';
import type {TestUser} from './testServer.js';

const FILM_HEADER = 'Date,Name,Year,Letterboxd URI';

const HEADERS_BY_PATH = {
  'watchlist.csv': FILM_HEADER,
  'watched.csv': FILM_HEADER,
  'likes/films.csv': FILM_HEADER,
  'ratings.csv': `${FILM_HEADER},Rating`,
  'reviews.csv': `${FILM_HEADER},Rating,Review,Watched Date`,
  'imdb-ratings.csv': 'Const,Your Rating,Date Rated,Title,Title Type,Year',
  'imdb-watchlist.csv':
    'Position,Const,Created,Title,Title Type,Year,Your Rating,Date Rated',
};

/** Returns a file with the header of that export above `lines`. */
export function createHistoryFile(
  path: keyof typeof HEADERS_BY_PATH,
  ...lines: string[]
): HistoryFile {
  return {path, text: [HEADERS_BY_PATH[path], ...lines, ''].join('\n')};
}

export function requestPreview(
  {api}: TestUser,
  ...files: HistoryFile[]
): supertest.Test {
  return api.post('/history-import/preview').send({files});
}

export async function previewFiles(
  user: TestUser,
  ...files: HistoryFile[]
): Promise<HistoryPreview> {
  return (await requestPreview(user, ...files).expect(200)).body;
}

/** Previews the files, imports every matched entry and returns the preview. */
export async function importFiles(
  user: TestUser,
  ...files: HistoryFile[]
): Promise<HistoryPreview> {
  const preview = await previewFiles(user, ...files);
  await user.api
    .post('/history-import/entries')
    .send({entries: preview.entries})
    .expect(200);
  return preview;
}

export async function fetchLibrary(
  {api}: TestUser,
  list: LibraryList,
): Promise<LibraryPage['items']> {
  return (await api.get(`/library/${list}`).expect(200)).body.items;
}

export async function fetchExport(
  {api}: TestUser,
  format: ExportFormat,
): Promise<string> {
  return (await api.get(`/account/export/${format}`).expect(200)).body.content;
}
