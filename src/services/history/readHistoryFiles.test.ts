import {
  createPickedArchive,
  createPickedFile,
} from '@dev/fake-api/factories/historyFactories';
import {MAX_BYTE_COUNT, MAX_ROW_COUNT} from './historyLimits';
import {readHistoryFiles} from './readHistoryFiles';

const NEEDED_PATHS = [
  'watchlist.csv',
  'watched.csv',
  'ratings.csv',
  'reviews.csv',
  'diary.csv',
  'likes/films.csv',
];
const IGNORED_PATHS = [
  'profile.csv',
  'comments.csv',
  'deleted/diary.csv',
  'orphaned/reviews.csv',
  'likes/reviews.csv',
  'lists/watched.csv',
];

async function readPaths(...pickedFiles) {
  return (await readHistoryFiles(pickedFiles)).map(file => file.path);
}

describe('readHistoryFiles', () => {
  it.each(['', 'letterboxd-ana/'])(
    'returns only the needed files of an archive whose root is "%s"',
    async root => {
      const archive = createPickedArchive(
        Object.fromEntries(
          [...NEEDED_PATHS, ...IGNORED_PATHS].map(path => [
            root + path,
            'text',
          ]),
        ),
      );

      expect(await readPaths(archive)).toEqual(
        NEEDED_PATHS.map(path => root + path),
      );
    },
  );

  it('drops the profile and other file types from a selection of single files', async () => {
    const names = ['profile (1).csv', 'foto.jpg', 'WATCHED.CSV'];

    expect(
      await readPaths(...names.map(name => createPickedFile(name))),
    ).toEqual(['WATCHED.CSV']);
  });

  it('keeps the delimiter after a byte that is not UTF-8', async () => {
    const file = createPickedFile(
      'ratings.csv',
      Buffer.from('Pelé,tt1', 'latin1'),
    );

    expect(await readHistoryFiles([file])).toMatchObject([
      {text: 'Pel\uFFFD,tt1'},
    ]);
  });

  it.each(['watched.csv', 'export.zip'])(
    'refuses an oversized %s without reading it',
    async name => {
      const file = {name, byteCount: MAX_BYTE_COUNT + 1, readBytes: jest.fn()};

      await expect(readPaths(file)).rejects.toMatchObject({reason: 'tooLarge'});
      expect(file.readBytes).not.toHaveBeenCalled();
    },
  );

  it('refuses a small archive that unpacks to more than the limit', async () => {
    const archive = createPickedArchive({
      'watched.csv': 'a'.repeat(MAX_BYTE_COUNT + 1),
    });

    await expect(readPaths(archive)).rejects.toMatchObject({
      reason: 'tooLarge',
    });
  });

  it('refuses files whose rows add up to more than the limit', async () => {
    const file = createPickedFile(
      'watched.csv',
      'Bacurau,2019\n'.repeat(MAX_ROW_COUNT * 0.6),
    );

    await expect(readPaths(file, file)).rejects.toMatchObject({
      reason: 'tooManyRows',
    });
  });

  it('counts neither blank rows nor the line breaks of a review', async () => {
    const rows = 'Bacurau,"Um\n""dois""\ntrês"\r\n,\r\n'.repeat(MAX_ROW_COUNT);

    expect(
      await readPaths(createPickedFile('reviews.csv', `Name,Review\n${rows}`)),
    ).toEqual(['reviews.csv']);
  });
});
