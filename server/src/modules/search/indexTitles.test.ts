import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {
  insertTitle,
  localizeText,
  setOffers,
} from '../../../test/catalogFactories.js';
import {
  insertIndexedTitle,
  searchTitleNames,
} from '../../../test/searchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {titles} from '../../db/schema/catalog.js';
import {indexTitles} from './indexTitles.js';

const server = await setUpTestServer();
const {database} = server;

const RENAMED_TITLE = {name: localizeText('Bacurau'), originalName: 'Bacurau'};

it('replaces the old name of a renamed title', async () => {
  const titleId = await insertIndexedTitle(database, {name: 'Projeto'});
  await database.update(titles).set(RENAMED_TITLE);

  await indexTitles(database, [titleId]);

  expect(await searchTitleNames(server, {query: 'bacurau'})).toHaveLength(1);
  expect(await searchTitleNames(server, {query: 'projeto'})).toEqual([]);
});

it.each(['matrix', 'matirx', ''])(
  'hides a deleted title from the query "%s"',
  async query => {
    const titleId = await insertIndexedTitle(database, {name: 'Matrix'});
    await database
      .update(titles)
      .set({deletedAt: server.clock.getCurrentTime()});

    await indexTitles(database, [titleId]);

    expect(await searchTitleNames(server, {query})).toEqual([]);
  },
);

it('removes a title from a service that no longer offers it', async () => {
  const titleId = await insertTitle(database);
  await setOffers(database, titleId, ['netflix']);
  await indexTitles(database, [titleId]);
  await setOffers(database, titleId, []);

  await indexTitles(database, [titleId]);

  expect(
    await searchTitleNames(server, {streamingServiceId: 'netflix'}),
  ).toEqual([]);
});

it('indexes overlapping batches concurrently', async () => {
  const titleIds = await Promise.all(
    range(30).map(() => insertTitle(database)),
  );

  await Promise.all(
    [titleIds, titleIds.toReversed(), titleIds.slice(10)].map(batch =>
      database.transaction(transaction => indexTitles(transaction, batch)),
    ),
  );

  expect(await searchTitleNames(server, {query: 'title'})).toHaveLength(30);
});

it('answers searches while an indexing transaction is open', async () => {
  const titleId = await insertIndexedTitle(database, {name: 'Projeto'});

  const names = await database.transaction(async transaction => {
    await transaction.update(titles).set(RENAMED_TITLE);
    await indexTitles(transaction, [titleId]);
    return searchTitleNames(server, {query: 'projeto'});
  });

  expect(names).toEqual(['Projeto']);
});

it.each([
  ['no letters', '?!'],
  ['characters outside the basic plane', '𠮷野家 𐐀𐐁𐐂𐐃'],
  ['a very long word', 'я'.repeat(3000)],
])('indexes a name with %s', async (_description, name) => {
  await insertIndexedTitle(database, {name});

  expect(await searchTitleNames(server, {})).toEqual([name]);
});
