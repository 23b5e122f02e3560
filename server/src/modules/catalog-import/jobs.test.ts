import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {createSparqlBody} from '../../../dev/fake-sources/createFakeWikidataRouter.js';
import {
  insertPerson,
  insertTitle,
  localizeText,
} from '../../../test/catalogFactories.js';
import {setUpImportTest} from '../../../test/importTestContext.js';
import {DAY_MS} from '../../../test/libraryFactories.js';
import {createTranslationsBody} from '../../../test/tmdbFactories.js';
import {
  people,
  titleFacts,
  titles,
  trendingTitles,
} from '../../db/schema/catalog.js';
import {importFacts} from './importFacts.js';

const context = await setUpImportTest();
const {
  database,
  clock,
  responses,
  addMovie,
  addSeries,
  runImport,
  runJob,
  getTitleIds,
} = context;

const readRows = table => database.select().from(table);
const sendStatus = status => (_request, response) =>
  response.sendStatus(status);

describe('sync-title-ids', () => {
  it('imports a new title', async () => {
    addMovie(1);
    await runImport();
    addMovie(2);

    await runJob('sync-title-ids');

    expect(await getTitleIds()).toEqual(['movie:1', 'movie:2']);
  });

  it.each([
    [
      'marks a title deleted when TMDB no longer has it',
      undefined,
      expect.any(Date),
    ],
    ["keeps a title when the 404 is not TMDB's", sendStatus(404), null],
  ])('%s', async (_name, response, expectedDeletedAt) => {
    addMovie(1);
    await runImport();
    await insertTitle(database, {id: 'movie:2'});
    responses.set('/3/movie/2', response);

    await runJob('sync-title-ids');

    expect(await readRows(titles)).toContainEqual(
      expect.objectContaining({id: 'movie:2', deletedAt: expectedDeletedAt}),
    );
  });
});

describe('sync-changes', () => {
  it('refreshes the stored titles on every page of changes', async () => {
    await insertTitle(database, {id: 'movie:2'});
    addMovie(1);
    addMovie(2, {runtime: 95});
    responses.set('/3/movie/changes', ({query}, response) =>
      response.json({results: [{id: Number(query.page)}], total_pages: 2}),
    );

    await runJob('sync-changes');

    expect(await readRows(titles)).toMatchObject([
      {id: 'movie:2', runtimeMinutes: 95},
    ]);
  });

  it('applies the changes of days on which it did not run', async () => {
    addMovie(1);
    await runImport();
    addMovie(1, {runtime: 95});
    responses.set('/3/movie/changes', ({query}, response) =>
      response.json({
        results: query.start_date === '2027-01-12' ? [{id: 1}] : [],
        total_pages: 1,
      }),
    );
    clock.advanceTime(5 * DAY_MS);

    await runJob('sync-changes');

    expect(await readRows(titles)).toMatchObject([{runtimeMinutes: 95}]);
  });
});

describe('refresh-oldest-titles', () => {
  it('requests every title that is close to six months old', async () => {
    await insertTitle(database, {
      id: 'movie:1',
      fetchedAt: new Date('2026-08-01'),
    });
    await insertTitle(database, {
      id: 'movie:2',
      fetchedAt: new Date('2026-08-02'),
    });
    await insertTitle(database, {
      id: 'movie:3',
      fetchedAt: new Date('2027-01-01'),
    });

    await runJob('refresh-oldest-titles');

    expect(context.requestedPaths.toSorted()).toEqual([
      '/3/movie/1',
      '/3/movie/2',
    ]);
  });

  it("keeps the stored details of a title's people", async () => {
    await insertTitle(database, {id: 'movie:1'});
    await insertPerson(database, {id: 7, birthday: '1970-01-11'});
    addMovie(1, {credits: {cast: [{id: 7, name: 'Ana Lima'}]}});

    await runJob('refresh-oldest-titles');

    expect(await readRows(people)).toMatchObject([
      {name: 'Ana Lima', birthday: '1970-01-11'},
    ]);
  });
});

describe('refresh-trending', () => {
  it('imports and lists the trending titles in order, without people', async () => {
    addMovie(1);
    addSeries(2);
    responses.set('/3/trending/all/week', {
      results: [
        {id: 2, media_type: 'tv'},
        {id: 3, media_type: 'person'},
        {id: 1, media_type: 'movie'},
      ],
    });

    await runJob('refresh-trending');

    expect(
      await readRows(trendingTitles).orderBy(trendingTitles.position),
    ).toMatchObject([{titleId: 'series:2'}, {titleId: 'movie:1'}]);
  });

  it('keeps the stored list when TMDB has none', async () => {
    await database
      .insert(trendingTitles)
      .values({position: 1, titleId: await insertTitle(database)});

    await runJob('refresh-trending');

    expect(await readRows(trendingTitles)).toHaveLength(1);
  });
});

describe('refresh-people', () => {
  it('stores the biography and the birthday', async () => {
    await insertPerson(database, {id: 7});
    const translations = createTranslationsBody({
      'pt-BR': {biography: 'Atriz.'},
    });
    responses.set('/3/person/7', {
      id: 7,
      biography: 'Actress.',
      birthday: '1970-01-11',
      translations,
    });

    await runJob('refresh-people');

    expect(await readRows(people)).toMatchObject([
      {
        birthday: '1970-01-11',
        biography: {pt: 'Atriz.', en: 'Actress.', es: 'Actress.'},
      },
    ]);
  });
});

describe('refresh-facts', () => {
  it('stores the awards with their labels', async () => {
    const titleId = await insertTitle(database);
    const item = 'http://www.wikidata.org/entity/Q1';
    responses.set('/sparql', ({body}, response) =>
      response.json(
        createSparqlBody([
          body.query.includes(titleId)
            ? {titleId, item, relation: 'won'}
            : {item, language: 'en', label: 'Best Picture'},
        ]),
      ),
    );

    await runJob('refresh-facts');

    expect(await readRows(titleFacts)).toMatchObject([
      {awards: [{awardId: 'Q1', name: {en: 'Best Picture'}, outcome: 'won'}]},
    ]);
  });

  it('stops querying Wikidata after two consecutive failures', async () => {
    responses.set('/sparql', sendStatus(403));

    await importFacts(
      context,
      range(500).map(id => `movie:${id}`),
    );

    expect(context.requestedPaths).toHaveLength(2);
  });

  it.each([
    ['answers with an error', sendStatus(500)],
    [
      'truncates its response',
      (_request, response) => response.send('{"results":{"bindings":['),
    ],
  ])('keeps the stored facts when Wikidata %s', async (_name, response) => {
    const facts = {
      titleId: await insertTitle(database),
      filmingLocations: [localizeText('Recife')],
      fetchedAt: new Date('2026-01-01'),
    };
    await database.insert(titleFacts).values(facts);
    responses.set('/sparql', response);

    await runJob('refresh-facts');

    expect(await readRows(titleFacts)).toMatchObject([facts]);
  });
});
