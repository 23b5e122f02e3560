import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {setUpImportTest} from '../../../test/importTestContext.js';
import {requestSearchPages} from '../../../test/searchFactories.js';
import {deleteAllRows} from '../../../test/testDatabase.js';
import {
  createSeriesBody,
  createSubscriptionsBody,
  createTranslationsBody,
} from '../../../test/tmdbFactories.js';
import {
  credits,
  franchises,
  offers,
  people,
  seasons,
  titleDetails,
  titles,
} from '../../db/schema/catalog.js';

const context = await setUpImportTest();
const {database, responses, addMovie, addSeries, runImport, getTitleIds} =
  context;

const rejectToken = (_request, response) =>
  response.status(401).json({status_code: 7});

function readCatalogRows() {
  return Promise.all(
    [titles, titleDetails, people, credits, offers].map(async table => {
      const rows = await database.select().from(table);
      return rows.map(row => JSON.stringify(row)).sort();
    }),
  );
}

it('imports the most popular movies and series up to the limit', async () => {
  addMovie(1, {popularity: 1});
  addMovie(2, {popularity: 9});
  addSeries(3, {popularity: 5});

  await runImport(2);

  expect(await getTitleIds()).toEqual(['movie:2', 'series:3']);
});

it('stores a movie and a series with the same TMDB id separately', async () => {
  addMovie(605);
  addSeries(605);

  await runImport();

  expect(await getTitleIds()).toEqual(['movie:605', 'series:605']);
});

it('never imports an adult title', async () => {
  addMovie(1, {adult: true});

  await runImport();

  expect(await getTitleIds()).toEqual([]);
});

it("reads yesterday's export until today's is published", async () => {
  addMovie(1);
  responses.set('/exports/movie_ids_01_11_2027.json.gz', (_request, response) =>
    response.sendStatus(403),
  );

  await runImport();

  expect(context.requestedPaths).toContain(
    '/exports/movie_ids_01_10_2027.json.gz',
  );
});

it('skips an invalid export line', async () => {
  context.exportLines.movie.push('{"id":');
  addMovie(1);

  await runImport();

  expect(await getTitleIds()).toEqual(['movie:1']);
});

it('logs and skips an invalid record', async () => {
  addMovie(1, {original_title: null});
  addMovie(2);

  await runImport();

  expect(await getTitleIds()).toEqual(['movie:2']);
  expect(context.logEntries).toContainEqual(
    expect.objectContaining({msg: 'records skipped', ids: ['movie:1']}),
  );
});

it('imports a title with values that PostgreSQL would reject', async () => {
  addMovie(1, {
    overview: 'a\0b\ud800',
    release_date: '2023-02-30',
    runtime: 1e12,
  });

  await runImport();

  expect(await getTitleIds()).toEqual(['movie:1']);
});

it('logs its progress and the remaining time', async () => {
  addMovie(1);

  await runImport();

  expect(context.logEntries.map(entry => entry.msg)).toContain(
    '1 of 1 titles, 0:00:00 remaining',
  );
});

it('stops when TMDB rejects the token', async () => {
  addMovie(1);
  responses.set('/3/movie/1', rejectToken);

  await expect(runImport()).rejects.toThrow('TMDB rejected TMDB_ACCESS_TOKEN');
});

it('resumes an interrupted import and ends with the rows of an uninterrupted one', async () => {
  for (const id of range(1, 103)) {
    const cast = [{id: (id % 7) + 1, name: 'Ana Lima', popularity: id}];
    addMovie(id, {
      popularity: 1000 - id,
      credits: {cast},
      'watch/providers': createSubscriptionsBody([8]),
    });
  }
  await runImport();
  const expectedRows = await readCatalogRows();
  await deleteAllRows(database);
  const lastMovie = responses.get('/3/movie/102');
  responses.set('/3/movie/102', rejectToken);
  await expect(runImport()).rejects.toThrow();
  responses.set('/3/movie/102', lastMovie);

  const result = await runImport();

  expect(result.processedCount).toBe(2);
  expect(await readCatalogRows()).toEqual(expectedRows);
});

it('uses English for an episode with a placeholder name and no overview', async () => {
  addSeries(1);
  responses.set('/3/tv/1', ({query}, response) => {
    const text =
      query.language === 'en-US'
        ? {name: 'Pilot', overview: 'It begins.'}
        : {name: 'Episódio 1', overview: ''};
    response.json(
      createSeriesBody({
        seasons: [{season_number: 1}],
        'season/1': {episodes: [{episode_number: 1, ...text}]},
      }),
    );
  });

  await runImport();

  const [season] = await database.select().from(seasons);
  expect(season.episodes).toMatchObject([
    {name: {pt: 'Pilot'}, synopsis: {pt: 'It begins.'}},
  ]);
});

it('stores the translated name of a franchise', async () => {
  addMovie(1, {belongs_to_collection: {id: 5, name: 'Estrada: Coleção'}});
  const translations = createTranslationsBody({
    'pt-BR': {title: 'Estrada: Coleção'},
  });
  responses.set('/3/collection/5', {
    id: 5,
    name: 'Road Collection',
    translations,
  });

  await runImport();

  expect(await database.select().from(franchises)).toMatchObject([
    {name: {pt: 'Estrada', en: 'Road', es: 'Road'}},
  ]);
});

it('makes an imported title searchable', async () => {
  addMovie(1);

  await runImport();

  const [{items}] = await requestSearchPages(context, {query: 'northern'});
  expect(items).toMatchObject([{id: 'movie:1'}]);
});
