import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {insertTitle} from '../../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';

const {database, clock, signIn} = await setUpTestServer();

it('lists Monday to Sunday until Sunday ends in Brazil', async () => {
  for (const day of [10, 11, 17, 18]) {
    await insertTitle(database, {releaseDateBR: `2027-01-${day}`});
  }
  clock.setTime('2027-01-17T23:30:00-03:00');
  const {api} = await signIn();

  const {body} = await api.get('/releases');

  expect(body.items.map(title => title.releaseDateBR)).toEqual([
    '2027-01-11',
    '2027-01-17',
  ]);
});

it('ends its last page with the least popular release', async () => {
  const titleIds = await Promise.all(
    range(41).map(popularity =>
      insertTitle(database, {releaseDateBR: '2027-01-14', popularity}),
    ),
  );
  const {api} = await signIn();
  const {body: firstPage} = await api.get('/releases');

  const {body} = await api
    .get('/releases')
    .query({cursor: firstPage.nextCursor});

  expect(body).toMatchObject({items: [{id: titleIds[0]}], nextCursor: null});
});

it('sorts by date, and by popularity within a day', async () => {
  const laterId = await insertTitle(database, {
    releaseDateBR: '2027-01-14',
    popularity: 90,
  });
  const obscureId = await insertTitle(database, {
    releaseDateBR: '2027-01-12',
    popularity: 1,
  });
  const popularId = await insertTitle(database, {
    releaseDateBR: '2027-01-12',
    popularity: 2,
  });
  const {api} = await signIn();

  const {body} = await api.get('/releases').query({sort: 'date'});

  expect(body.items.map(title => title.id)).toEqual([
    popularId,
    obscureId,
    laterId,
  ]);
});
