import {act, screen, waitFor} from '@testing-library/react-native';
import {createAccount} from '@dev/fake-api/factories/accountFactories';
import {
  createTitleSummary,
  NETFLIX,
} from '@dev/fake-api/factories/catalogFactories';
import {createNotification} from '@dev/fake-api/factories/homeFactories';
import {
  createPlayHub,
  createProgress,
} from '@dev/fake-api/factories/quizFactories';
import {createWatchlistItem} from '@dev/fake-api/factories/watchlistFactories';
import {createPushRoutes} from '@dev/fake-api/routes/pushRoutes';
import {createWatchlistRoutes} from '@dev/fake-api/routes/watchlistRoutes';
import {renderApp} from '@dev/testing/renderApp';
import {receivePushMessages} from '@/services/notifications/receivePushMessages';
import {runBackgroundRefresh} from '@/services/runBackgroundRefresh';
import {signOut} from '@/services/session/endSession';
import {enqueueWrite} from '@/services/sync/enqueueWrite';
import {createAppRuntime} from './createAppRuntime';

const getWidgetSections = ({widgetStore}) => widgetStore.snapshot[0].sections;
const getReminderTimes = ({reminderScheduler}) =>
  reminderScheduler.scheduledReminders.map(({triggerTime}) => triggerTime);

function makeMatrixAvailable(api) {
  api.setHandler('GET /watchlist', () => ({
    revision: 2,
    items: [createWatchlistItem({streamingServices: [NETFLIX]})],
  }));
}

async function renderWithStreakAtRisk() {
  jest.useFakeTimers({advanceTimers: true, now: new Date(2027, 0, 13, 9)});
  const progress = createProgress({
    streakDays: 3,
    lastStreakDate: '2027-01-12',
  });
  const app = await renderApp({
    path: 'watchlist',
    user: {
      notificationPrefs: {
        ...createAccount().user.notificationPrefs,
        streak: true,
      },
    },
    routes: {'GET /play': () => createPlayHub({progress})},
  });
  await waitFor(() =>
    expect(getReminderTimes(app.adapters)).toEqual([new Date(2027, 0, 13, 20)]),
  );
  return app;
}

describe('push', () => {
  it('displays the pending messages at launch', async () => {
    const notification = createNotification();

    const {adapters} = await renderApp({
      path: 'watchlist',
      routes: createPushRoutes([notification]),
    });

    await waitFor(() =>
      expect(adapters.pushGateway.displayedNotifications).toEqual([
        notification,
      ]),
    );
  });

  it('starts delivery on reconnect after an offline launch', async () => {
    const {adapters, setOnline} = await renderApp({
      routes: createPushRoutes([createNotification()]),
      fault: {isUnreachable: true},
    });
    await setOnline(false);

    await setOnline(true);

    await waitFor(() =>
      expect(adapters.pushGateway.displayedNotifications).toHaveLength(1),
    );
  });

  it.each(['GET /watchlist', 'GET /home'])(
    'repeats %s when a message arrives',
    async route => {
      const outbox = [];
      const {adapters, api, runtime} = await renderApp({
        routes: createPushRoutes(outbox),
      });
      await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
      await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

      outbox.push(createNotification());
      await receivePushMessages(adapters.pushGateway);

      await waitFor(() => expect(api.getRequests(route)).toHaveLength(2));
    },
  );

  it('opens the title of a pressed notification', async () => {
    const {adapters, api} = await renderApp({path: 'watchlist'});
    await screen.findByRole('tab', {name: 'Lista', selected: true});

    await act(() =>
      adapters.pushGateway.pressNotification(createNotification()),
    );

    await waitFor(() =>
      expect(api.getRequests('GET /titles/:id')[0].path).toBe(
        '/titles/movie:603',
      ),
    );
  });
});

describe('reminders', () => {
  it('moves the streak alert to tomorrow after an unsent practice match', async () => {
    const {adapters, runtime, setOnline} = await renderWithStreakAtRisk();
    await setOnline(false);
    const upload = {
      id: 'match-1',
      deviceDate: '2027-01-13',
      offline: true,
      answers: [],
    };

    await act(() =>
      runtime.store.dispatch(
        enqueueWrite({type: 'practiceMatch', upload, totalXp: 0}),
      ),
    );

    await waitFor(() =>
      expect(getReminderTimes(adapters)).toEqual([new Date(2027, 0, 14, 20)]),
    );
  });

  it('cancels them at sign-out', async () => {
    const {adapters, runtime} = await renderWithStreakAtRisk();

    await act(() => runtime.store.dispatch(signOut()));

    expect(getReminderTimes(adapters)).toEqual([]);
  });
});

describe('the widget', () => {
  it('shows a title added offline', async () => {
    const {adapters, runtime, setOnline} = await renderApp();
    await setOnline(false);

    await act(() =>
      runtime.store.dispatch(
        enqueueWrite({
          type: 'watchlist',
          title: createTitleSummary(),
          deleted: false,
        }),
      ),
    );

    await waitFor(() =>
      expect(getWidgetSections(adapters)[0].rows).toMatchObject([
        {name: 'Matrix'},
      ]),
    );
  });

  it('loses its titles at sign-out', async () => {
    const {adapters, runtime} = await renderApp({
      routes: createWatchlistRoutes([createWatchlistItem()]),
    });
    await waitFor(() =>
      expect(getWidgetSections(adapters)[0].rows).toHaveLength(1),
    );

    await act(() => runtime.store.dispatch(signOut()));

    expect(getWidgetSections(adapters)).toMatchObject([
      {heading: 'Matinê', rows: []},
    ]);
  });
});

describe('a background launch', () => {
  async function launchInBackground({adapters, api}) {
    await runBackgroundRefresh(createAppRuntime(adapters, api.url).store);
  }

  it('displays the pending messages', async () => {
    const outbox = [];
    const app = await renderApp({routes: createPushRoutes(outbox)});
    await screen.unmount();
    outbox.push(createNotification());

    await launchInBackground(app);

    expect(app.adapters.pushGateway.displayedNotifications).toEqual(outbox);
  });

  it('updates the widget', async () => {
    const app = await renderApp();
    await screen.unmount();
    makeMatrixAvailable(app.api);

    await launchInBackground(app);

    expect(getWidgetSections(app.adapters)[0].rows).toMatchObject([
      {name: 'Matrix', detail: 'Netflix'},
    ]);
  });

  it('moves the streak alert after a match on another device', async () => {
    const app = await renderWithStreakAtRisk();
    await screen.unmount();
    app.api.setHandler('GET /play', () =>
      createPlayHub({progress: createProgress({lastStreakDate: '2027-01-13'})}),
    );

    await launchInBackground(app);

    expect(getReminderTimes(app.adapters)).toEqual([new Date(2027, 0, 14, 20)]);
  });

  it('makes no request for a guest', async () => {
    const app = await renderApp({status: 'guest'});
    await screen.unmount();

    await launchInBackground(app);

    expect(app.api.getRequests()).toEqual([]);
  });
});
