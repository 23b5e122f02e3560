import {ne} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {
  insertCredit,
  insertPerson,
  insertTitle,
  localizeText,
} from '../../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';
import {franchises, titles} from '../../../db/schema/catalog.js';

const {database, signIn, runJob} = await setUpTestServer();
const [ACTION, COMEDY, CRIME] = [28, 35, 80];

async function getTitle(titleId) {
  const {api} = await signIn();
  return (await api.get(`/titles/${titleId}`).expect(200)).body;
}

/** Inserts a title and one related title per reason. The sequel qualifies for all three. */
async function insertRelatedTitles() {
  const genreIds = [ACTION, CRIME];
  await database.insert(franchises).values({id: 1, name: localizeText('Saga')});
  const personId = await insertPerson(database, {name: 'José Padilha'});
  const directedTitleIds = [
    await insertTitle(database, {franchiseId: 1, genreIds, year: 2007}),
    await insertTitle(database, {
      name: 'Sequel',
      franchiseId: 1,
      genreIds,
      year: 2010,
    }),
    await insertTitle(database, {name: 'Same director'}),
  ];
  for (const titleId of directedTitleIds) {
    await insertCredit(database, {titleId, personId, role: 'director'});
  }
  await insertTitle(database, {name: 'Same genres', genreIds});
  await insertTitle(database, {name: 'Unrelated', genreIds: [COMEDY]});
  await runJob('refresh-catalog-indexes');
  return directedTitleIds[0];
}

it('recommends each related title once, with its most specific reason', async () => {
  const {recommendations} = await getTitle(await insertRelatedTitles());

  expect(recommendations).toMatchObject([
    {
      title: {name: 'Sequel'},
      reason: 'sameFranchise',
      label: 'Da mesma franquia',
    },
    {
      title: {name: 'Same director'},
      reason: 'sharedDirector',
      label: 'Direção de José Padilha',
    },
    {
      title: {name: 'Same genres'},
      reason: 'genreOverlap',
      label: 'Mais ação e crime',
    },
  ]);
});

it('omits titles deleted since the last index refresh', async () => {
  const titleId = await insertRelatedTitles();

  await database
    .update(titles)
    .set({deletedAt: new Date(0)})
    .where(ne(titles.id, titleId));

  expect(await getTitle(titleId)).toMatchObject({
    recommendations: [],
    franchise: {titles: [{id: titleId}]},
  });
});

it('ranks genre matches by overlap and original language before votes', async () => {
  const genreIds = [ACTION, CRIME];
  const titleId = await insertTitle(database, {
    genreIds,
    originalLanguage: 'pt',
  });
  const expectedIds = [
    await insertTitle(database, {genreIds, originalLanguage: 'pt'}),
    await insertTitle(database, {genreIds, voteCount: 10}),
    await insertTitle(database, {genreIds: [ACTION, COMEDY], voteCount: 99}),
  ];
  await runJob('refresh-catalog-indexes');

  const {recommendations} = await getTitle(titleId);

  expect(recommendations.map(({title}) => title.id)).toEqual(expectedIds);
});

it('lists the franchise in release order, with undated titles last', async () => {
  const titleId = await insertRelatedTitles();
  await insertTitle(database, {franchiseId: 1, year: null});
  await insertTitle(database, {franchiseId: 1, year: 2002});

  const {franchise} = await getTitle(titleId);

  expect(franchise.titles.map(title => title.year)).toEqual([
    2002,
    2007,
    2010,
    null,
  ]);
});
