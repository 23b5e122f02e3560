import fc from 'fast-check';
import {describe, expect, it, vi} from 'vitest';
import {createHistoryFile} from '../../../../test/historyFactories.js';
import {MAX_BYTE_COUNT, MAX_ROW_COUNT} from '../limits.js';
import type {HistoryFile} from '../schemas.js';
import {escapeFormulas, unescapeFormulas} from './backupFormat.js';
import {readHistoryRows} from './readHistoryRows.js';

const NOW = new Date('2027-01-11T15:00:00Z');
const MARCH_15 = '2024-03-15T12:00:00.000Z';
const FILM_LINE = '2024-03-15,Bacurau,2019,uri';

const readRows = (...files: HistoryFile[]) => readHistoryRows(files, NOW);

describe('a file that a spreadsheet saved again', () => {
  const file = createHistoryFile(
    'ratings.csv',
    `${FILM_LINE},3.5`,
    '2024-03-05,Aquarius,2016,uri2,5',
  );
  const {text} = file;

  it.each([
    ['semicolons', text.replaceAll(',', ';')],
    ['tabs', text.replaceAll(',', '\t')],
    ['decimal commas', text.replaceAll(',', ';').replace('3.5', '3,5')],
    [
      'a byte-order mark and quotes',
      `\uFEFF${text.replace(/[^,\n]+/g, '"$&"')}`,
    ],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['mixed line ends', text.replace('\n', '\r')],
    ['an uppercase header', text.replace(/.*/, header => header.toUpperCase())],
    ['blank rows', text.replaceAll('\n', '\n\n,,,,\n  \n')],
    ['a title above the header', `Meus "filmes\n\n${text}`],
    ['spaces around values', text.replaceAll(',', ' , ')],
    ['day-first dates', text.replace(/2024-03-(\d+)/g, '$1/03/2024')],
    ['month-first dates', text.replace(/2024-03-0?(\d+)/g, '3/$1/24')],
    ['month names', text.replace(/2024-03-(\d+)/g, '$1 Mar 2024')],
    ['serial dates', text.replace('2024-03-15', '45366')],
  ])('gives the same rows with %s', async (_description, savedText) => {
    expect(await readRows({...file, text: savedText})).toEqual(
      await readRows(file),
    );
  });
});

describe('the list of a Letterboxd file', () => {
  const file = createHistoryFile('watched.csv', FILM_LINE);

  it.each([
    ['watched (1).csv', 'watchedAt'],
    ['Cópia de WATCHLIST.CSV', 'listedAt'],
    ['likes/films.csv', 'favoritedAt'],
    ['films 2.csv', 'favoritedAt'],
  ])('follows from the path %s', async (path, expectedField) => {
    expect(await readRows({...file, path})).toMatchObject([
      {[expectedField]: MARCH_15},
    ]);
  });

  it('does not follow from the name of a custom list', async () => {
    const text =
      'List export\nDate,Name\n2024-03-04,Never\n\nPosition,Name,Year\n1,Bacurau,2019';

    await expect(readRows({path: 'never-watched.csv', text})).rejects.toThrow(
      'list cannot be inferred',
    );
  });
});

describe('dates', () => {
  const ambiguousFile = createHistoryFile(
    'watched.csv',
    '05/03/2024,Bacurau,2019,uri',
  );

  it('are not guessed when the day and the month could be swapped', async () => {
    await expect(readRows(ambiguousFile)).rejects.toThrow(
      'dateOrder cannot be inferred',
    );
  });

  it('follow the order that the user chose', async () => {
    expect(
      await readRows({...ambiguousFile, dateOrder: 'dayFirst'}),
    ).toMatchObject([{watchedAt: '2024-03-05T12:00:00.000Z'}]);
  });

  it.each(['ontem', '2024-02-31', '0001-01-01'])(
    'become the import time, with a warning, for %s',
    async date => {
      expect(
        await readRows(
          createHistoryFile('watched.csv', `${date},Bacurau,2019,uri`),
        ),
      ).toMatchObject([
        {watchedAt: NOW.toISOString(), warnings: ['invalidDate']},
      ]);
    },
  );
});

describe('ratings and reviews', () => {
  it.each([
    [0.5, 1],
    [2, 2],
    [4.5, 5],
  ])('round %d Letterboxd stars to %d', async (rating, stars) => {
    expect(
      await readRows(
        createHistoryFile('ratings.csv', `${FILM_LINE},${rating}`),
      ),
    ).toMatchObject([{stars}]);
  });

  it.each([
    [1, 1],
    [6, 3],
    [7, 4],
    [10, 5],
  ])('convert %d IMDb points to %d stars', async (rating, stars) => {
    expect(
      await readRows(
        createHistoryFile(
          'imdb-ratings.csv',
          `tt1,${rating},2024-03-15,Bacurau,movie,2019`,
        ),
      ),
    ).toMatchObject([{stars}]);
  });

  it.each(['8', '-1', '#N/A'])('report the invalid rating %s', async rating => {
    expect(
      await readRows(
        createHistoryFile('ratings.csv', `${FILM_LINE},${rating}`),
      ),
    ).toMatchObject([{stars: undefined, warnings: ['invalidRating']}]);
  });

  it('convert HTML to text and keep paragraphs and link addresses', async () => {
    const html =
      '<i>Amei</i> <3 &amp; <a href=""https://example.com"">mais</a>\r\n\r\nFim';

    expect(
      await readRows(
        createHistoryFile('reviews.csv', `${FILM_LINE},4,"${html}",`),
      ),
    ).toMatchObject([{review: 'Amei <3 & mais (https://example.com)\n\nFim'}]);
  });

  it('survive formula escaping unchanged', () => {
    const texts = fc.string({unit: fc.constantFrom(...`'"=+-@;,\t\r\n a`)});

    fc.assert(
      fc.property(texts, text => {
        expect(unescapeFormulas(escapeFormulas(text))).toBe(text);
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('a large file', () => {
  const name = '오징어 게임 🦑';
  const file = createHistoryFile(
    'watched.csv',
    `2024-03-15,"${name}",2021,uri\n`.repeat(2000),
  );

  it('lets the event loop run while it is read', async () => {
    const handleImmediate = vi.fn();
    setImmediate(handleImmediate);

    await readRows(file);

    expect(handleImmediate).toHaveBeenCalled();
  });

  it('keeps the multi-byte characters that span two chunks', async () => {
    const rows = await readRows(file);

    expect(rows.filter(row => row.name === name)).toHaveLength(2000);
  });
});

describe('the limits', () => {
  const fullFile = createHistoryFile(
    'watched.csv',
    `${FILM_LINE}\n`.repeat(MAX_ROW_COUNT),
  );

  it('accept 20,000 rows', async () => {
    expect(await readRows(fullFile)).toHaveLength(MAX_ROW_COUNT);
  });

  it('refuse one more row in another file', async () => {
    await expect(
      readRows(fullFile, createHistoryFile('watchlist.csv', FILM_LINE)),
    ).rejects.toThrow('too_many_rows');
  });

  it('refuse a file of a million bare delimiters', async () => {
    await expect(
      readRows(createHistoryFile('watched.csv', ',,,\n'.repeat(1_000_000))),
    ).rejects.toThrow('too_many_rows');
  });

  it('refuse more than 10 MB', async () => {
    await expect(
      readRows(
        createHistoryFile('watched.csv', 'é'.repeat(MAX_BYTE_COUNT / 2)),
      ),
    ).rejects.toThrow('history_too_large');
  });
});
