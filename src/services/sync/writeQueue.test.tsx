import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {once, EventEmitter} from 'node:events';
import {SYNC_RETRY_INTERVAL_MS} from '@/hooks/store/useAutomaticSync';
import {REQUEST_TIMEOUT_MS} from '@/services/api/apiClient';
import {signOut} from '@/services/session/endSession';
import {createReward} from '@dev/fake-api/factories/accountFactories';
import {createTitleSummary} from '@dev/fake-api/factories/catalogFactories';
import {createNamedItems} from '@dev/fake-api/factories/watchlistFactories';
import {FAKE_SIGN_IN_CODE} from '@dev/fake-api/routes/accountRoutes';
import {renderApp} from '@dev/testing/renderApp';
import {enterCode, openTab, requestCode} from '@dev/testing/userActions';
import {
  findTitleRow,
  listRowNames,
  removeTitle,
  renderWatchlist,
  waitForEmptyQueue,
} from '@dev/testing/watchlistActions';
import {enqueueWrite} from './enqueueWrite';
import {pullWatchlist} from './pullServerState';
import {synchronizeAccount} from './synchronizeAccount';

const UPLOAD_ROUTE = 'POST /watchlist/sync';
const SYNC_FAILED_MESSAGE = 'Não deu para sincronizar.';
const NAMES = ['Aquarius', 'Bacurau', 'Carandiru'];
const FAVORITE_WRITE = {
  type: 'interaction',
  title: createTitleSummary(),
  changes: {favorite: true},
};

const renderTitles = () => renderWatchlist(createNamedItems(NAMES));
const dispatchThunk = ({runtime}, thunk) =>
  act(() => runtime.store.dispatch(thunk));
const listUploads = ({api}) =>
  api.getRequests(UPLOAD_ROUTE).map(({body}) => body.changes[0]);
const getQueue = ({runtime}) => runtime.store.getState().pendingWrites;
const refuseUploads = ({api}, status, message) =>
  api.setFault({route: UPLOAD_ROUTE, refusal: {status, message}});

async function signIn(email) {
  await requestCode(email);
  await enterCode(FAKE_SIGN_IN_CODE);
  await openTab('Lista');
}

/** Returns once no upload attempt is in flight. */
async function removeTitlesOffline(app, ...names) {
  await app.setOnline(false);
  for (const name of names) {
    await removeTitle(name);
  }
  await dispatchThunk(app, synchronizeAccount());
}

describe('an offline write', () => {
  it('survives a restart, a 401 with a new sign-in and a 500, and is applied once', async () => {
    const app = await renderTitles();
    await removeTitlesOffline(app, 'Bacurau');
    await app.restart('watchlist');
    refuseUploads(app, 401);
    await dispatchThunk(app, synchronizeAccount());
    refuseUploads(app, 500);
    await signIn('ana@example.com');
    await dispatchThunk(app, synchronizeAccount());
    const failedUploads = listUploads(app);

    await app.setOnline(true);
    await dispatchThunk(app, synchronizeAccount());

    expect(listUploads(app)).toEqual([...failedUploads, failedUploads[0]]);
    await waitFor(() =>
      expect(listRowNames()).toEqual(['Aquarius', 'Carandiru']),
    );
    expect(getQueue(app)).toEqual([]);
  });

  it('is sent in order on reconnect', async () => {
    const app = await renderTitles();
    await removeTitlesOffline(app, 'Carandiru', 'Aquarius', 'Bacurau');

    await app.setOnline(true);

    await waitForEmptyQueue(app);
    expect(
      listUploads(app)
        .slice(-3)
        .map(({titleId}) => titleId),
    ).toEqual(['movie:3', 'movie:1', 'movie:2']);
  });

  it("is dated after the previous one when the device's clock is set back", async () => {
    jest.useFakeTimers({advanceTimers: true});
    const app = await renderTitles();
    await removeTitlesOffline(app, 'Aquarius');
    jest.setSystemTime(Date.now() - 3_600_000);

    await removeTitle('Bacurau');

    const [firstTimeMs, secondTimeMs] = getQueue(app).map(({updatedAt}) =>
      Date.parse(updatedAt),
    );
    expect(secondTimeMs).toBeGreaterThan(firstTimeMs);
  });

  it("reaches the title's stored page when it is sent after a restart", async () => {
    const app = await renderApp({path: 'watchlist/title/movie:603'});
    await screen.findByRole('checkbox', {name: 'Favorito'});
    app.api.setFault({isUnreachable: true});
    await dispatchThunk(app, enqueueWrite(FAVORITE_WRITE));
    await app.restart('watchlist');
    app.api.setFault(null);
    await dispatchThunk(app, synchronizeAccount());
    app.api.setFault({isUnreachable: true});

    await app.restart('watchlist/title/movie:603');

    expect(
      await screen.findByRole('checkbox', {name: 'Favorito'}),
    ).toBeChecked();
  });
});

describe('a failed upload', () => {
  it("shows a refusal's message, drops the write and restores the server's value", async () => {
    const app = await renderTitles();
    refuseUploads(app, 422, 'Título inválido.');

    await removeTitle('Bacurau');

    expect(await screen.findByText('Título inválido.')).toBeOnTheScreen();
    expect(await findTitleRow('Bacurau')).toBeOnTheScreen();
    expect(getQueue(app)).toEqual([]);
  });

  it.each([408, 429, 503])('is retried on a timer after a %i', async status => {
    jest.useFakeTimers({advanceTimers: true});
    const app = await renderTitles();
    refuseUploads(app, status);
    await removeTitle('Bacurau');
    await screen.findByText(SYNC_FAILED_MESSAGE);
    app.api.setFault(null);

    await act(() => jest.advanceTimersByTime(SYNC_RETRY_INTERVAL_MS));

    await waitForEmptyQueue(app);
    expect(listRowNames()).not.toContain('Bacurau');
  });

  it('stays queued after a timeout', async () => {
    jest.useFakeTimers({advanceTimers: true});
    const app = await renderTitles();
    app.api.setFault({route: UPLOAD_ROUTE, delayMs: 60_000});
    await removeTitle('Bacurau');
    await waitFor(() => expect(listUploads(app)).toHaveLength(1));

    await act(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));

    await screen.findByText(SYNC_FAILED_MESSAGE);
    expect(getQueue(app)).toHaveLength(1);
  });

  it('is retried when the app returns to the foreground', async () => {
    const app = await renderTitles();
    refuseUploads(app, 500);
    await removeTitle('Bacurau');
    await screen.findByText(SYNC_FAILED_MESSAGE);
    await act(() => focusManager.setFocused(false));
    app.api.setFault(null);

    await act(() => focusManager.setFocused(true));

    await waitForEmptyQueue(app);
    expect(listUploads(app)).toHaveLength(2);
  });

  it('is not undone by a refetch', async () => {
    const app = await renderTitles();
    refuseUploads(app, 500);
    await removeTitle('Bacurau');

    await dispatchThunk(app, pullWatchlist());

    expect(listRowNames()).toEqual(['Aquarius', 'Carandiru']);
  });
});

it('repeats a failed download with the next successful write', async () => {
  const app = await renderApp({
    path: 'watchlist',
    fault: {route: 'GET /watchlist', refusal: {status: 500}},
  });
  await screen.findByText('Não deu para carregar');
  app.api.setFault(null);

  await dispatchThunk(app, enqueueWrite(FAVORITE_WRITE));

  expect(await screen.findByText('Disponível agora')).toBeOnTheScreen();
});

describe('another account on the same phone', () => {
  it("neither sees nor sends the first account's write", async () => {
    const app = await renderTitles();
    refuseUploads(app, 401);
    await removeTitle('Bacurau');

    await signIn('bia@example.com');

    await waitFor(() => expect(listRowNames()).toEqual(NAMES));
    expect(app.api.getRequests(UPLOAD_ROUTE)).toMatchObject([
      {authorization: 'Bearer token-ana@example.com'},
    ]);
  });

  it("does not see the reward in the first account's late response", async () => {
    const app = await renderTitles();
    const responseTrigger = new EventEmitter();
    app.api.setHandler(UPLOAD_ROUTE, async () => {
      await once(responseTrigger, 'respond');
      return createReward({xpGained: 15});
    });
    await removeTitle('Bacurau');
    await dispatchThunk(app, signOut());
    await signIn('bia@example.com');

    responseTrigger.emit('respond');

    await findTitleRow('Bacurau');
    expect(screen.queryByText('+15 XP')).toBeNull();
  });
});
