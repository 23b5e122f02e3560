import {screen} from '@testing-library/react-native';
import {createTitleSummary} from '@dev/fake-api/factories/catalogFactories';
import {
  createHome,
  createNotification,
} from '@dev/fake-api/factories/homeFactories';
import {createNotificationRoutes} from '@dev/fake-api/routes/notificationRoutes';
import {renderApp} from '@dev/testing/renderApp';
import {waitForRequest} from '@dev/testing/renderHome';
import {pressButton} from '@dev/testing/userActions';

describe('Releases', () => {
  const WEEK = {startDate: '2027-01-11', endDate: '2027-01-17'};
  const createRelease = (name, releaseDateBR) =>
    createTitleSummary({id: name, name, releaseDateBR});

  it('labels each day once, across pages', async () => {
    await renderApp({
      path: 'releases',
      routes: {
        'GET /releases': ({query}) =>
          query.cursor
            ? {
                ...WEEK,
                items: [
                  createRelease('Duna', '2027-01-11'),
                  createRelease('Bacurau', '2027-01-14'),
                ],
                nextCursor: null,
              }
            : {
                ...WEEK,
                items: [createRelease('Tubarão', '2027-01-11')],
                nextCursor: '1',
              },
      },
    });

    await screen.findByText('Bacurau');

    expect(
      screen
        .getAllByLabelText(/de janeiro/)
        .map(({props}) => props['aria-label']),
    ).toEqual(['segunda-feira, 11 de janeiro', 'quinta-feira, 14 de janeiro']);
  });

  it('says when the week has none', async () => {
    await renderApp({path: 'releases'});

    expect(await screen.findByText(/Nenhuma estreia/)).toBeOnTheScreen();
  });
});

describe('Notifications', () => {
  async function openNotifications(notifications) {
    const app = await renderApp({
      routes: {
        ...createNotificationRoutes(notifications),
        'GET /home': () =>
          createHome({
            unreadNotificationCount: notifications.filter(({isRead}) => !isRead)
              .length,
          }),
      },
    });
    await screen.findByText('Quiz do dia');
    await pressButton(/^Notificações/);
    return app;
  }

  it('marks only the unread ones as new', async () => {
    await openNotifications([
      createNotification(),
      createNotification({
        id: 'old',
        heading: 'Duna estreia hoje',
        isRead: true,
      }),
    ]);

    expect(await screen.findByRole('button', {name: /Nova/})).toHaveTextContent(
      /Matrix chegou/,
    );
  });

  it("clears the bell's unread count", async () => {
    const {api} = await openNotifications([createNotification()]);
    await waitForRequest(api, '/notifications/read');

    await pressButton('Voltar');

    expect(
      await screen.findByRole('button', {name: 'Notificações'}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['the title', {}, '/titles/movie:603'],
    [
      'the trophy room',
      {type: 'trophy', titleId: null, posterPath: null},
      '/trophies',
    ],
  ])('opens %s on a tap', async (_, overrides, expectedPath) => {
    const {api} = await openNotifications([createNotification(overrides)]);

    await pressButton(/Nova/);

    expect(await waitForRequest(api, expectedPath)).toBeDefined();
  });

  it('leads to the toggles when nothing was sent', async () => {
    await openNotifications([]);
    await screen.findByText('Nenhum aviso por enquanto');

    await pressButton('Escolher meus avisos');

    expect(await screen.findAllByRole('switch')).not.toHaveLength(0);
  });
});
