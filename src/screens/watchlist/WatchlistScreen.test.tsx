import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {GLOBOPLAY, NETFLIX} from '@dev/fake-api/factories/catalogFactories';
import {
  createNamedItems,
  createSubscriptionAdvice,
  createWatchlistItem,
} from '@dev/fake-api/factories/watchlistFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, pressButton} from '@dev/testing/userActions';
import {
  findTitleRow,
  listRowNames,
  removeTitle,
  renderWatchlist,
  waitForEmptyQueue,
} from '@dev/testing/watchlistActions';

const EMPTY_MESSAGE = 'Marque títulos para saber quando eles chegarem';
const SERVER_FAULT = {route: 'GET /watchlist', refusal: {status: 500}};

const swipeRow = async rowIndex =>
  fireEvent(
    (await screen.findAllByTestId('swipeable-row'))[rowIndex],
    'swipeableOpenStartDrag',
  );

describe('a row', () => {
  it.each([
    [
      'Chegou hoje à Netflix',
      {streamingServices: [NETFLIX], availableSince: '2027-01-09'},
    ],
    ['Estreia em 7 dias · 16 de jan.', {releaseDateBR: '2027-01-16'}],
    ['Estreia hoje', {releaseDateBR: '2027-01-09'}],
    ['Estreou em 5 de dez. de 2024', {releaseDateBR: '2024-12-05'}],
    ['Só para alugar', {hasRentOrBuy: true, releaseDateBR: '2024-12-05'}],
  ])(
    'shows the status "%s" late in the evening',
    async (expectedText, overrides) => {
      jest.useFakeTimers({
        advanceTimers: true,
        now: new Date('2027-01-09T23:00:00-03:00'),
      });

      await renderWatchlist([createWatchlistItem(overrides)]);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("lists the user's own service first and marks it", async () => {
    await renderWatchlist(
      [createWatchlistItem({streamingServices: [NETFLIX, GLOBOPLAY]})],
      {user: {streamingServiceIds: [GLOBOPLAY.id]}},
    );

    expect(await findTitleRow('Matrix')).toHaveAccessibleName(
      /Globoplay, Você assina, Netflix$/,
    );
  });

  it('opens its title', async () => {
    await renderWatchlist([createWatchlistItem()]);

    await userEvent.press(await findTitleRow('Matrix'));

    expect(await screen.findByText('Na sua lista')).toBeOnTheScreen();
  });
});

describe('removal', () => {
  it('shows one remove button after two rows are swiped', async () => {
    await renderWatchlist(createNamedItems(['Aquarius', 'Bacurau']));
    await swipeRow(0);

    await swipeRow(1);

    expect(
      await screen.findAllByRole('button', {name: 'Remover'}),
    ).toHaveLength(1);
  });

  it('can be undone after the server has applied it', async () => {
    const app = await renderWatchlist([createWatchlistItem()]);
    await removeTitle('Matrix');
    await waitForEmptyQueue(app);

    await pressButton('Desfazer');

    await waitForEmptyQueue(app);
    expect(listRowNames()).toEqual(['Matrix']);
  });
});

describe('the list', () => {
  it('shows both sections and an invitation when it is empty', async () => {
    await renderWatchlist([]);

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getAllByText('0 títulos')).toHaveLength(2);
  });

  it('keeps its sort order across a restart', async () => {
    const app = await renderWatchlist(createNamedItems(['Zuzu', 'Aquarius']));
    await pressButton('Ordenar lista');
    await chooseOption('Nome, de A a Z');

    await app.restart('watchlist');

    await waitFor(() => expect(listRowNames()).toEqual(['Aquarius', 'Zuzu']));
  });

  it('mounts only the visible rows of 3,000 titles', async () => {
    await renderWatchlist(
      createNamedItems(
        Array.from({length: 3000}, (_, index) => `Título ${index}`),
      ),
    );

    await findTitleRow('Título 5');

    expect(screen.getByText('3.000 títulos')).toBeOnTheScreen();
    expect(listRowNames().length).toBeLessThan(30);
  });

  it("shows another device's removal after a pull to refresh", async () => {
    const {api} = await renderWatchlist([createWatchlistItem()]);
    api.setHandler('GET /watchlist', () => ({
      revision: 2,
      items: [createWatchlistItem({deleted: true})],
    }));
    const [list] = screen.container.queryAll(
      element => element.props.refreshControl,
    );

    await act(() => list.props.refreshControl.props.onRefresh());

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('opens the advisor from the best suggestion', async () => {
    const advice = createSubscriptionAdvice({
      unwatchedTitleCount: 8,
      coveredTitleCount: 2,
      suggestions: [{streamingService: GLOBOPLAY, titleCount: 6, titles: []}],
    });
    await renderWatchlist([createWatchlistItem()], {
      routes: {'GET /subscription-advice': () => advice},
    });

    await pressButton(/^O Globoplay tem mais 6 da sua lista/);

    expect(await screen.findByText('Qual assinar?')).toBeOnTheScreen();
  });
});

describe('without the server', () => {
  it('shows a skeleton, not the empty state, before the first download', async () => {
    await renderApp({path: 'watchlist', fault: {delayMs: 60_000}});

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });

  it('offers a retry when the first download fails', async () => {
    const {api} = await renderApp({path: 'watchlist', fault: SERVER_FAULT});
    await screen.findByText('Não deu para carregar');
    api.setFault(null);

    await pressButton('Tentar de novo');

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the stored list under a banner when a sync fails', async () => {
    const app = await renderWatchlist([createWatchlistItem()]);
    app.api.setFault(SERVER_FAULT);

    await app.restart('watchlist');

    expect(
      await screen.findByText('Não deu para sincronizar.'),
    ).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['Matrix']);
  });

  it('says that it will sync when the device is offline', async () => {
    const app = await renderWatchlist([createWatchlistItem()]);

    await app.setOnline(false);

    expect(screen.getByText(/^Sem internet/)).toBeOnTheScreen();
  });
});

it.each(['/poster.jpg', '/netflix.png'])(
  'loads the failed image %s again after a reconnect',
  async path => {
    const listImages = () =>
      screen.container.queryAll(element =>
        element.props.recyclingKey?.endsWith(path),
      );
    const app = await renderWatchlist([
      createWatchlistItem({streamingServices: [NETFLIX]}),
    ]);
    await waitFor(() => expect(listImages()).toHaveLength(1));
    await app.setOnline(false);
    await act(() =>
      listImages()[0].props.onError({nativeEvent: {error: 'offline'}}),
    );
    expect(listImages()).toHaveLength(0);

    await app.setOnline(true);

    await waitFor(() => expect(listImages()).toHaveLength(1));
  },
);
