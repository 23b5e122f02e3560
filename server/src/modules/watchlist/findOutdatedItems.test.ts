import {expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {signInDevice} from '../../../test/libraryFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {
  watchlistItems,
  type WatchlistItemRow,
} from '../../db/schema/watchlist.js';
import {findOutdatedItems} from './findOutdatedItems.js';

const server = await setUpTestServer();
const {database, clock} = server;

async function setUpListedTitle() {
  const phone = await signInDevice(server);
  const titleId = await insertTitle(database, {releaseDateBR: '2027-03-01'});
  await setOffers(database, titleId, ['netflix', 'globoplay']);
  await phone.addTitle(titleId).expect(200);
  return {userId: phone.userId, titleId};
}

const findKeys = () =>
  findOutdatedItems(database, clock.getCurrentTime(), {
    previousKey: undefined,
    limit: 10,
  });

it('skips an item that agrees with its title', async () => {
  await setUpListedTitle();

  expect(await findKeys()).toEqual([]);
});

it.each<Partial<WatchlistItemRow>>([
  {state: 'waiting'},
  {providersFlatrate: ['netflix']},
  {hasRentOrBuy: true},
  {releaseDateBR: null},
  {notifiedProviderIds: ['netflix']},
  {releaseAlertsSent: ['d7']},
])('finds an item that is outdated only by %j', async storedFields => {
  const key = await setUpListedTitle();
  await database.update(watchlistItems).set(storedFields);

  expect(await findKeys()).toEqual([key]);
});
