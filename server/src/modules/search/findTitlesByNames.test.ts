import {expect, it} from 'vitest';
import {insertIndexedTitle} from '../../../test/searchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {findTitlesByNames} from './findTitlesByNames.js';

const {database} = await setUpTestServer();

it('maps each name as given to its title in any language', async () => {
  const id = await insertIndexedTitle(database, {
    name: {pt: 'Cidade de Deus', en: 'City of God', es: 'Ciudad de Dios'},
    year: 2002,
  });

  const matches = await findTitlesByNames(database, [
    'City\u00a0of God',
    'CIDADE DE DEUS',
  ]);

  const expectedTitles = [{id, type: 'movie', year: 2002}];
  expect(Object.fromEntries(matches)).toEqual({
    'City\u00a0of God': expectedTitles,
    'CIDADE DE DEUS': expectedTitles,
  });
});

it('lists titles that share a name with the most famous first', async () => {
  await insertIndexedTitle(database, {name: 'Dune', year: 1984, voteCount: 30});
  await insertIndexedTitle(database, {
    name: 'Dune',
    year: 2021,
    voteCount: 9000,
  });

  const matches = await findTitlesByNames(database, ['Dune']);

  expect(matches.get('Dune').map(title => title.year)).toEqual([2021, 1984]);
});

it.each(['Batman', 'The Bat', 'The Batmam', ''])(
  'does not match "%s" to "The Batman"',
  async name => {
    await insertIndexedTitle(database, {name: 'The Batman'});

    const matches = await findTitlesByNames(database, [name]);

    expect(matches.get(name)).toEqual([]);
  },
);
