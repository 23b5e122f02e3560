import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {
  insertIndexedTitle,
  requestSearchPages,
  searchTitleNames,
} from '../../../test/searchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {indexTitles} from './indexTitles.js';

const server = await setUpTestServer();
const {database} = server;

describe.each([{}, {sort: 'newest'}, {query: 'title'}, {query: 'tilte'}])(
  'filters with %j',
  request => {
    it.each([
      [{type: 'movie'}, {type: 'movie'}, {type: 'series'}],
      [{type: 'series'}, {type: 'series'}, {type: 'movie'}],
      [{type: 'drama'}, {type: 'series', isDrama: true}, {type: 'series'}],
      [{genre: 18}, {genreIds: [35, 18]}, {genreIds: [35]}],
      [{year: 2002}, {year: 2002}, {year: 2003}],
      [{decade: 1980}, {year: 1989}, {year: 1990}],
      [{country: 'br'}, {countryCodes: ['FR', 'BR']}, {countryCodes: ['FR']}],
      [{franchiseId: 10}, {franchiseId: 10}, {franchiseId: 100}],
      [{genre: 18, year: 2002}, {genreIds: [18], year: 2002}, {genreIds: [18]}],
    ])(
      'keeps only the titles that match %j',
      async (filters, matchingTitle, otherTitle) => {
        await insertIndexedTitle(database, {name: 'Title A', ...matchingTitle});
        await insertIndexedTitle(database, {name: 'Title B', ...otherTitle});

        expect(
          await searchTitleNames(server, {...request, ...filters}),
        ).toEqual(['Title A']);
      },
    );

    it('counts only subscription offers for a streaming service', async () => {
      const includedId = await insertTitle(database, {name: 'Title A'});
      const rentalId = await insertTitle(database, {name: 'Title B'});
      await setOffers(database, includedId, ['netflix']);
      await setOffers(database, rentalId, ['netflix'], 'rent');
      await indexTitles(database, [includedId, rentalId]);

      const names = await searchTitleNames(server, {
        ...request,
        streamingServiceId: 'netflix',
      });

      expect(names).toEqual(['Title A']);
    });

    it('keeps the titles of any of several streaming services', async () => {
      for (const serviceId of ['netflix', 'mubi', 'globoplay']) {
        const titleId = await insertTitle(database, {
          name: `Title ${serviceId}`,
        });
        await setOffers(database, titleId, [serviceId]);
        await indexTitles(database, [titleId]);
      }

      const names = await searchTitleNames(server, {
        ...request,
        streamingServiceId: 'netflix,mubi',
      });

      expect(names.sort()).toEqual(['Title mubi', 'Title netflix']);
    });
  },
);

describe('sorting', () => {
  it.each([
    [undefined, ['Bruma', 'Duna', 'Água', 'Cais']],
    ['newest', ['Água', 'Duna', 'Cais', 'Bruma']],
    ['oldest', ['Cais', 'Duna', 'Água', 'Bruma']],
    ['name', ['Água', 'Bruma', 'Cais', 'Duna']],
  ])('orders a blank query by %s', async (sort, expectedNames) => {
    for (const title of [
      {name: 'Água', voteCount: 9, year: 2021, releaseDate: '2021-12-01'},
      {name: 'Duna', voteCount: 80, year: 2021, releaseDate: '2021-09-15'},
      {name: 'Bruma', voteCount: 700, year: null},
      {name: 'Cais', voteCount: 0, year: 1954},
    ]) {
      await insertIndexedTitle(database, title);
    }

    expect(await searchTitleNames(server, {query: ' ', sort})).toEqual(
      expectedNames,
    );
  });

  it('orders names in the language of the request', async () => {
    await insertIndexedTitle(database, {
      name: {pt: 'Tubarão', en: 'Jaws', es: 'Tiburón'},
    });
    await insertIndexedTitle(database, {name: 'Matrix'});

    expect(await searchTitleNames(server, {sort: 'name'}, 'en')).toEqual([
      'Jaws',
      'Matrix',
    ]);
  });

  it.each(['popularity', 'newest', 'oldest', 'name'])(
    'pages through tied titles exactly once by %s',
    async sort => {
      const expectedIds = await Promise.all(
        range(45).map(() => insertIndexedTitle(database, {name: 'Noite'})),
      );

      const pages = await requestSearchPages(server, {sort});

      const ids = pages.flatMap(page => page.items.map(item => item.id));
      expect(ids.toSorted()).toEqual(expectedIds.toSorted());
    },
  );
});
