import {expect, it} from 'vitest';
import {setUpImportTest} from '../../../../test/importTestContext.js';
import {requestSearchPages} from '../../../../test/searchFactories.js';

const context = await setUpImportTest();
const {addMovie, runImport} = context;

async function importMovieWithActor(movieId, actor, movie = {}) {
  const cast = [{id: 7, name: 'Ana Lima', popularity: 0.1, ...actor}];
  addMovie(movieId, {credits: {cast}, ...movie});
  await runImport();
}

async function searchPeople(query) {
  const [{people}] = await requestSearchPages(context, {query});
  return people;
}

it.each([{vote_count: 100}, {popularity: 10}])(
  'makes a stored unknown person searchable through a new title with %o',
  async movie => {
    await importMovieWithActor(1, {});

    await importMovieWithActor(2, {}, movie);

    expect(await searchPeople('ana lima')).toMatchObject([{id: 7}]);
  },
);

it('makes a person searchable by the new name that an obscure title credits', async () => {
  await importMovieWithActor(1, {popularity: 5});

  await importMovieWithActor(2, {popularity: 5, name: 'Ana Prado'});

  expect(await searchPeople('prado')).toMatchObject([
    {id: 7, name: 'Ana Prado'},
  ]);
});
