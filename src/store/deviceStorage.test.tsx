import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {createNamedItems} from '@dev/fake-api/factories/watchlistFactories';
import {renderApp} from '@dev/testing/renderApp';
import STORED_SLICES from '@dev/testing/storedStateVersion1.json';
import {pressButton} from '@dev/testing/userActions';
import {
  findTitleRow,
  listRowNames,
  removeTitle,
  renderWatchlist,
  waitForEmptyQueue,
} from '@dev/testing/watchlistActions';
import {chunkedStorage} from '@/services/cache/chunkedStorage';
import {signOut} from '@/services/session/endSession';
import {synchronizeAccount} from '@/services/sync/synchronizeAccount';
import {applyWatchlistDelta} from './watchlistSlice';

const ITEMS = createNamedItems(['Aquarius', 'Bacurau']);
const VERSION_1_ENTRIES = Object.entries(STORED_SLICES).flatMap(
  ([sliceName, value]) => [
    [`state/${sliceName}`, '1'],
    [`state/${sliceName}/0`, JSON.stringify(value)],
  ],
);
const writeEntries = AsyncStorage.multiSet.getMockImplementation();

const renderStoredState = (...damagedEntries) =>
  renderApp({
    path: 'watchlist',
    fault: {isUnreachable: true},
    storedEntries: [...VERSION_1_ENTRIES, ...damagedEntries],
  });
const readStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const hasCachedResponses = async () =>
  (await AsyncStorage.getAllKeys()).some(key => key.startsWith('query'));

function rejectWritesWhile(isDeviceFull) {
  AsyncStorage.multiSet.mockImplementation(async entries => {
    if (await isDeviceFull()) {
      throw new Error('database or disk is full');
    }
    return writeEntries(entries);
  });
}

afterEach(() => AsyncStorage.multiSet.mockImplementation(writeEntries));

describe('format version 1', () => {
  it('opens whole', async () => {
    const {runtime} = await renderStoredState();

    await waitFor(() => expect(listRowNames()).toEqual(['Matrix', 'Bacurau']));
    for (const [sliceName, {state}] of Object.entries(STORED_SLICES)) {
      expect(runtime.store.getState()[sliceName]).toMatchObject(state);
    }
  });

  it('has its pending writes sent', async () => {
    const app = await renderStoredState();
    app.api.setFault(null);

    await act(() => app.runtime.store.dispatch(synchronizeAccount()));

    expect(app.runtime.store.getState().pendingWrites).toEqual([]);
    expect(app.api.getRequests('POST /ratings')).toMatchObject([
      {body: {stars: 5, review: 'Ótimo 🎬'}},
    ]);
    expect(app.api.getRequests('POST /matches/:id/answers')).toMatchObject([
      {body: {questionIndex: 0, optionIndex: 1}},
    ]);
    expect(app.api.getRequests('POST /matches/:id/reports')).toMatchObject([
      {body: {reason: 'wrongAnswer'}},
    ]);
  });
});

describe('a damaged store', () => {
  it.each([
    ['truncated', ['state/watchlist/0', '{"formatVersion":1,"state":{"ite']],
    [
      'of another shape',
      ['state/watchlist/0', '{"formatVersion":1,"state":{}}'],
    ],
    ['unreadable', ['state/watchlist', '1e12']],
  ])(
    'keeps the session and the pending writes when the watchlist is %s',
    async (_damage, entry) => {
      await renderStoredState(entry);

      await waitFor(() => expect(listRowNames()).toEqual(['Bacurau']));
    },
  );
});

describe('a render error', () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  async function renderDamagedWatchlist() {
    const app = await renderWatchlist(ITEMS);
    const items = [{...ITEMS[0], title: null}];
    await act(() =>
      app.runtime.store.dispatch(applyWatchlistDelta({revision: 1, items})),
    );
    await screen.findByText('Algo deu errado nesta tela');
    return app;
  }

  it('ends after a retry', async () => {
    await renderDamagedWatchlist();

    await pressButton('Tentar de novo');

    expect(await findTitleRow('Aquarius')).toBeOnTheScreen();
  });

  it('keeps the watchlist and the cache when the retry is offline', async () => {
    const app = await renderDamagedWatchlist();
    await waitFor(async () => expect(await hasCachedResponses()).toBe(true));
    await app.setOnline(false);

    await pressButton('Tentar de novo');

    await screen.findByRole('button', {name: 'Tentar de novo', busy: false});
    expect(
      app.runtime.store.getState().watchlist.itemsByTitleId,
    ).toHaveProperty([ITEMS[1].titleId]);
    expect(await hasCachedResponses()).toBe(true);
  });
});

describe('a full device', () => {
  it('evicts the cache to store a write', async () => {
    const app = await renderWatchlist(ITEMS);
    await waitFor(async () => expect(await hasCachedResponses()).toBe(true));
    await app.setOnline(false);
    rejectWritesWhile(hasCachedResponses);

    await removeTitle('Aquarius');

    await app.restart('watchlist');
    await waitFor(() => expect(listRowNames()).toEqual(['Bacurau']));
  });

  it('warns, and still sends a write that it cannot store', async () => {
    const app = await renderWatchlist(ITEMS);
    rejectWritesWhile(() => true);

    await removeTitle('Aquarius');

    expect(await screen.findByText(/Libere espaço/)).toBeOnTheScreen();
    await waitForEmptyQueue(app);
    expect(listRowNames()).toEqual(['Bacurau']);
  });
});

it('stores an edit after the device clock is set back', async () => {
  jest.useFakeTimers({advanceTimers: true, now: new Date('2027-01-13T15:00Z')});
  const app = await renderWatchlist(ITEMS);
  await app.setOnline(false);
  jest.setSystemTime(new Date('2027-01-13T14:00Z'));

  await removeTitle('Aquarius');

  await waitFor(async () =>
    expect(await chunkedStorage.getItem('state/pendingWrites')).toContain(
      ITEMS[0].titleId,
    ),
  );
});

it("removes the account's cache, watchlist, writes and token at sign-out", async () => {
  const app = await renderWatchlist(ITEMS);
  await waitFor(async () =>
    expect(await readStorage()).toContain('subscriptionAdvice'),
  );
  await app.setOnline(false);
  await removeTitle('Aquarius');

  await act(() => app.runtime.store.dispatch(signOut()));

  await waitFor(async () =>
    expect(await readStorage()).not.toMatch(
      /subscriptionAdvice|Aquarius|Bacurau|ana@example/,
    ),
  );
});
