import {describe, expect, it} from 'vitest';
import {dumpTables} from '../../../test/accountDataFactories.js';
import {
  createHistoryFile,
  previewFiles,
  requestPreview,
} from '../../../test/historyFactories.js';
import {insertIndexedTitle} from '../../../test/searchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';

const server = await setUpTestServer();

const insertFilm = (overrides = {}) =>
  insertIndexedTitle(server.database, {
    name: 'Bacurau',
    year: 2019,
    ...overrides,
  });

async function previewLines(
  ...fileArguments: Parameters<typeof createHistoryFile>
) {
  return previewFiles(
    await server.signIn(),
    createHistoryFile(...fileArguments),
  );
}

describe('matching by name', () => {
  it.each([2018, 2019, 2020])(
    'accepts the year %d for a film of 2019',
    async year => {
      const titleId = await insertFilm();

      const {entries} = await previewLines(
        'watched.csv',
        `2024-03-15,BACURAU,${year},a`,
      );

      expect(entries).toMatchObject([{titleId}]);
    },
  );

  it('accepts a name in another language, with a no-break space', async () => {
    const titleId = await insertFilm({
      name: {pt: 'Cidade de Deus', en: 'City of God', es: 'Ciudad de Dios'},
    });

    const {entries} = await previewLines(
      'watched.csv',
      '2024-03-15,City\u00A0of God,2019,a',
    );

    expect(entries).toMatchObject([{titleId}]);
  });

  it.each(['2021', ''])(
    'only offers the film when the year is "%s"',
    async year => {
      const id = await insertFilm();

      const preview = await previewLines(
        'watched.csv',
        `2024-03-15,Bacurau,${year},a`,
      );

      expect(preview).toMatchObject({
        entries: [],
        unmatchedEntries: [{candidates: [{id}]}],
      });
    },
  );

  it('offers namesakes as a choice, nearest year first', async () => {
    const laterId = await insertFilm({year: 2020, voteCount: 9000});
    const exactId = await insertFilm();

    const preview = await previewLines(
      'watched.csv',
      '2024-03-15,Bacurau,2019,a',
    );

    expect(preview).toMatchObject({
      entries: [],
      unmatchedEntries: [{candidates: [{id: exactId}, {id: laterId}]}],
    });
  });

  it('tells a remake from the original by the year', async () => {
    await insertFilm({year: 1980});
    const titleId = await insertFilm();

    const {entries} = await previewLines(
      'watched.csv',
      '2024-03-15,Bacurau,2019,a',
    );

    expect(entries).toMatchObject([{titleId}]);
  });

  it('matches neither of two films that share a name and a year in the file', async () => {
    await insertFilm();

    const preview = await previewLines(
      'watched.csv',
      '2024-03-15,Bacurau,2019,a',
      '2024-03-15,Bacurau,2019,b',
    );

    expect(preview.unmatchedEntries).toHaveLength(2);
  });

  it('does not match an adjacent year when another row has the exact one', async () => {
    await insertFilm();

    const preview = await previewLines(
      'watched.csv',
      '2024-03-15,Bacurau,2019,a',
      '2024-03-15,Bacurau,2020,b',
    );

    expect(preview).toMatchObject({
      matchedCount: 1,
      unmatchedEntries: [{year: 2020}],
    });
  });
});

describe('matching an IMDb row', () => {
  it('uses the id, whatever the name is', async () => {
    const titleId = await insertFilm({imdbId: 'tt1'});

    const {entries} = await previewLines(
      'imdb-ratings.csv',
      'TT1,8,2024-03-15,L\uFFFDon,movie,1994',
    );

    expect(entries).toMatchObject([{titleId}]);
  });

  it.each([
    {title: {imdbId: null}, expectedCount: 1},
    {title: {imdbId: 'tt2'}, expectedCount: 0},
    {title: {imdbId: null, type: 'series'}, expectedCount: 0},
  ])(
    'matches $expectedCount by name when the namesake is $title',
    async ({title, expectedCount}) => {
      await insertFilm(title);

      const {matchedCount} = await previewLines(
        'imdb-ratings.csv',
        'tt1,8,2024-03-15,Bacurau,movie,2019',
      );

      expect(matchedCount).toBe(expectedCount);
    },
  );

  it('skips and counts episodes in every spelling', async () => {
    const lines = [
      'tvEpisode',
      'TV Episode',
      'Episódio de TV',
      'Epis\uFFFDdio de TV',
    ].map((type, index) => `tt${index},8,2024-03-15,Piloto,${type},2019`);

    const preview = await previewLines('imdb-ratings.csv', ...lines);

    expect(preview).toMatchObject({
      skippedEpisodeCount: 4,
      unmatchedEntries: [],
    });
  });
});

describe('the preview', () => {
  it('writes nothing', async () => {
    await insertFilm();
    const user = await server.signIn();
    const expectedTables = await dumpTables(server.database);

    await previewFiles(
      user,
      createHistoryFile('ratings.csv', '2024-03-15,Bacurau,2019,a,4'),
    );

    expect(await dumpTables(server.database)).toEqual(expectedTables);
  });

  it('names the file whose list is ambiguous', async () => {
    const file = createHistoryFile('watched.csv', '2024-03-15,Bacurau,2019,a');

    const analysis = await previewFiles(await server.signIn(), file, {
      ...file,
      path: 'meus.csv',
    });

    expect(analysis).toEqual({
      status: 'ambiguous',
      fileIndex: 1,
      missingField: 'list',
      message: expect.stringContaining('meus.csv'),
    });
  });

  it('uses the list that the user chose', async () => {
    await insertFilm();

    const {counts} = await previewFiles(await server.signIn(), {
      path: 'meus.csv',
      text: 'Name,Year\nBacurau,2019',
      list: 'favorites',
    });

    expect(counts).toMatchObject({favorites: 1, watched: 0, watchlist: 0});
  });

  it.each([
    ['Produto,Preço\nPipoca,20', 'colunas Name e Year'],
    ['Name,Year\nAquarius,2016\n"Bacurau,2019', 'linha 3'],
    ['Name,Year\n', 'nenhum título'],
    ['', 'nenhum título'],
  ])(
    'refuses %j with a message that names the cause',
    async (text, expectedMessage) => {
      const {body} = await requestPreview(await server.signIn(), {
        path: 'watched.csv',
        text,
      }).expect(400);

      expect(body.message).toContain(expectedMessage);
    },
  );
});
