import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {
  insertTitle,
  localizeText,
  setOffers,
} from '../../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';
import {franchises} from '../../../db/schema/catalog.js';

const {database, signIn, runJob} = await setUpTestServer();

async function getRefreshedIndexes() {
  await runJob('refresh-catalog-indexes');
  const {api} = await signIn();
  return (await api.get('/indexes').expect(200)).body;
}

async function insertFranchise(id, years) {
  await database
    .insert(franchises)
    .values({id, name: localizeText(`Saga ${id}`)});
  for (const year of years) {
    await insertTitle(database, {franchiseId: id, year, popularity: id});
  }
}

it('counts the titles of each genre and decade, except deleted ones', async () => {
  await insertTitle(database, {genreIds: [18, 28], year: 1989});
  await insertTitle(database, {genreIds: [18], year: 1990});
  await insertTitle(database, {genreIds: [18], year: null});
  await insertTitle(database, {genreIds: [18], deletedAt: new Date(0)});

  expect(await getRefreshedIndexes()).toMatchObject({
    genres: [
      {name: 'Ação', titleCount: 1},
      {name: 'Drama', titleCount: 3},
    ],
    decades: [
      {decade: 1990, titleCount: 1},
      {decade: 1980, titleCount: 1},
    ],
  });
});

it('lists Brazil first, then the countries with the most titles', async () => {
  await insertTitle(database, {countryCodes: ['US', 'FR']});
  await insertTitle(database, {countryCodes: ['US', 'BR']});

  const {countries} = await getRefreshedIndexes();

  expect(countries.map(country => country.name)).toEqual([
    'Brasil',
    'Estados Unidos',
    'França',
  ]);
});

it('counts a co-produced drama once in total and once per country', async () => {
  await insertTitle(database, {
    type: 'series',
    isDrama: true,
    countryCodes: ['KR', 'JP'],
  });
  await insertTitle(database, {countryCodes: ['KR']});

  const {dramas} = await getRefreshedIndexes();

  expect(dramas).toMatchObject({
    titleCount: 1,
    countries: [
      {code: 'JP', titleCount: 1},
      {code: 'KR', titleCount: 1},
    ],
  });
});

it('lists the streaming services that a search can filter on', async () => {
  const titleId = await insertTitle(database);
  await setOffers(database, titleId, ['netflix']);
  await setOffers(database, titleId, ['apple-tv'], 'rent');

  const {streamingServices} = await getRefreshedIndexes();

  expect(streamingServices).toMatchObject([{id: 'netflix'}]);
});

it('lists only franchises that have at least two titles', async () => {
  await insertFranchise(1, [1977, 1983]);
  await insertFranchise(2, [2001]);
  await runJob('refresh-catalog-indexes');
  const {api} = await signIn();

  const {body: page} = await api.get('/franchises');

  expect(page.items).toMatchObject([
    {name: 'Saga 1', titleCount: 2, startYear: 1977, endYear: 1983},
  ]);
});

it('pages through every franchise, the most popular first', async () => {
  const expectedIds = range(25, 0, -1);
  await Promise.all(expectedIds.map(id => insertFranchise(id, [2000, 2001])));
  await runJob('refresh-catalog-indexes');
  const {api} = await signIn();

  const {body: firstPage} = await api.get('/franchises');
  const {body: lastPage} = await api
    .get('/franchises')
    .query({cursor: firstPage.nextCursor});

  expect([...firstPage.items, ...lastPage.items].map(({id}) => id)).toEqual(
    expectedIds,
  );
  expect(lastPage.nextCursor).toBeNull();
});

it('gives the same counts when two refreshes overlap', async () => {
  await insertTitle(database, {year: 1999});

  const [indexes] = await Promise.all([
    getRefreshedIndexes(),
    getRefreshedIndexes(),
  ]);

  expect(indexes.decades).toEqual([{decade: 1990, titleCount: 1}]);
});
