import {expect, it} from 'vitest';
import {insertIndexedTitle} from '../../../test/searchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {findTitlesByName} from './findTitlesByName.js';

const {database} = await setUpTestServer();

it.each(['City\u00a0of God', 'CIDADE DE DEUS'])(
  'finds a title by its name "%s"',
  async name => {
    const id = await insertIndexedTitle(database, {
      name: {pt: 'Cidade de Deus', en: 'City of God', es: 'Ciudad de Dios'},
      year: 2002,
    });

    expect(findTitlesByName(database, name)).toMatchObject([
      {id, type: 'movie', year: 2002},
    ]);
  },
);

it('lists titles that share a name with the most famous first', async () => {
  await insertIndexedTitle(database, {name: 'Dune', year: 1984, voteCount: 30});
  await insertIndexedTitle(database, {
    name: 'Dune',
    year: 2021,
    voteCount: 9000,
  });

  const matches = findTitlesByName(database, 'Dune');

  expect(matches.map(title => title.year)).toEqual([2021, 1984]);
});

it.each(['Batman', 'The Bat', 'The Batmam', ''])(
  'does not match "%s" to "The Batman"',
  async name => {
    await insertIndexedTitle(database, {name: 'The Batman'});

    expect(findTitlesByName(database, name)).toEqual([]);
  },
);
