import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {
  insertCredit,
  insertPerson,
  insertTitle,
} from '../../../test/catalogFactories.js';
import {
  insertIndexedTitle,
  requestSearchPages,
} from '../../../test/searchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {people as peopleTable} from '../../db/schema/catalog.js';
import {indexPeople} from './indexPeople.js';

const server = await setUpTestServer();
const {database} = server;

async function insertActor(person = {}, title = {}) {
  const personId = await insertPerson(database, {
    name: 'Lázaro Ramos',
    popularity: 5,
    ...person,
  });
  const titleId = await insertTitle(database, title);
  await insertCredit(database, {titleId, personId, role: 'cast'});
  await indexPeople(database, [personId]);
  return personId;
}

async function searchPersonIds(request) {
  const pages = await requestSearchPages(server, request);
  return pages.flatMap(page => page.people.map(person => person.id));
}

it.each(['lazaro', 'ramos', 'lazaro ra', 'lasaro ramos'])(
  'finds a person with "%s"',
  async query => {
    const id = await insertActor({profilePath: '/lazaro.jpg'});

    const [{people}] = await requestSearchPages(server, {query});

    expect(people).toEqual([
      {id, name: 'Lázaro Ramos', profilePath: '/lazaro.jpg'},
    ]);
  },
);

it('finds a misspelled person whom a title is named after', async () => {
  const id = await insertActor();
  await insertIndexedTitle(database, {name: 'Lázaro Ramos: O Documentário'});

  expect(await searchPersonIds({query: 'lasaro ramos'})).toEqual([id]);
});

it('finds a renamed person by the new name', async () => {
  const id = await insertActor({name: 'Ellen Page'});
  await database.update(peopleTable).set({name: 'Elliot Page'});

  await indexPeople(database, [id]);

  expect(await searchPersonIds({query: 'elliot'})).toEqual([id]);
});

it('lists the more popular person first', async () => {
  const secondId = await insertActor({name: 'Fernanda Lima', popularity: 2});
  const firstId = await insertActor({name: 'Fernanda Torres', popularity: 9});

  expect(await searchPersonIds({query: 'fernanda'})).toEqual([
    firstId,
    secondId,
  ]);
});

it('finds an unknown person who is credited in a known title', async () => {
  const id = await insertActor({popularity: 0}, {voteCount: 500});

  expect(await searchPersonIds({query: 'lazaro'})).toEqual([id]);
});

it('omits an unknown person who is credited only in obscure titles', async () => {
  await insertActor({popularity: 0}, {voteCount: 1});

  expect(await searchPersonIds({query: 'lazaro'})).toEqual([]);
});

it.each([{query: 'lazaro', type: 'movie'}, {query: ''}])(
  'omits people for %j',
  async request => {
    await insertActor();

    expect(await searchPersonIds(request)).toEqual([]);
  },
);

it('lists people on the first page only', async () => {
  await insertActor();
  await Promise.all(
    range(21).map(() => insertIndexedTitle(database, {name: 'Lázaro'})),
  );

  const pages = await requestSearchPages(server, {query: 'lazaro'});

  expect(pages.map(page => page.people.length)).toEqual([1, 0]);
});
