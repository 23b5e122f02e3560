import {screen, userEvent} from '@testing-library/react-native';
import {
  createTitleSummary,
  GLOBOPLAY,
  NETFLIX,
} from '@dev/fake-api/factories/catalogFactories';
import {createSubscriptionAdvice} from '@dev/fake-api/factories/watchlistFactories';
import {renderApp} from '@dev/testing/renderApp';
import {fillField, pressButton} from '@dev/testing/userActions';
import {
  renderWatchlist,
  waitForEmptyQueue,
} from '@dev/testing/watchlistActions';
import {searchServices} from './searchServices';

const pressControl = async (role, name) =>
  userEvent.press(await screen.findByRole(role, {name}));
const listTileNames = async () =>
  (await screen.findAllByRole('checkbox')).map(
    tile => tile.props.accessibilityLabel,
  );
const listAccountChanges = ({api}) =>
  api.getRequests('PATCH /account').map(({body}) => body);

describe('My services', () => {
  const renderMyServices = (...streamingServiceIds) =>
    renderApp({path: 'watchlist/my-services', user: {streamingServiceIds}});

  it('opens from the watchlist with the chosen services first and marked', async () => {
    await renderWatchlist([], {user: {streamingServiceIds: [GLOBOPLAY.id]}});

    await pressButton('Meus serviços');

    expect(await listTileNames()).toEqual(['Globoplay', 'Netflix']);
    expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(
      'Globoplay',
    );
  });

  it('sends choices made offline after reconnecting', async () => {
    const app = await renderMyServices(NETFLIX.id);
    await listTileNames();
    await app.setOnline(false);
    await pressControl('checkbox', 'Globoplay');
    await pressControl('checkbox', 'Netflix');

    await app.setOnline(true);

    await waitForEmptyQueue(app);
    expect(listAccountChanges(app).at(-1)).toEqual({
      streamingServiceIds: [GLOBOPLAY.id],
    });
  });

  it('does not move a tile when it is pressed', async () => {
    await renderMyServices();

    await pressControl('checkbox', 'Globoplay');

    expect(await listTileNames()).toEqual(['Netflix', 'Globoplay']);
  });

  it('filters the grid by name', async () => {
    await renderMyServices();

    await fillField('Buscar serviço', 'globo');

    expect(await listTileNames()).toEqual(['Globoplay']);
  });

  it.each(['disney plus', ' DISNEY+ ', 'dísney'])(
    'finds Disney+ as "%s"',
    searchText => {
      const disney = {name: 'Disney+'};

      expect(searchServices([NETFLIX, disney], searchText)).toEqual([disney]);
    },
  );

  it('limits alerts to the chosen services, and warns that alerts are off', async () => {
    const app = await renderMyServices(NETFLIX.id);

    await pressControl('switch', 'Alertas só dos meus serviços');

    await waitForEmptyQueue(app);
    expect(listAccountChanges(app)).toEqual([{limitAlertsToOwnServices: true}]);
    expect(screen.getByText('Os alertas estão desligados')).toBeOnTheScreen();
  });
});

describe('the subscription advisor', () => {
  const ADVICE = {
    unwatchedTitleCount: 3,
    suggestions: [
      {
        streamingService: NETFLIX,
        titleCount: 1,
        titles: [createTitleSummary()],
      },
    ],
    ownServices: [{streamingService: GLOBOPLAY, titleCount: 0, titles: []}],
  };
  const renderAdvisor = (advice, fault) =>
    renderApp({
      path: 'watchlist/subscription-advisor',
      routes: {
        'GET /subscription-advice': () => createSubscriptionAdvice(advice),
      },
      fault,
    });

  it('shows what a service adds, with the titles', async () => {
    await renderAdvisor(ADVICE);

    expect(
      await screen.findByLabelText('Netflix, Mais 1 título da sua lista'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Matrix'})).toBeOnTheScreen();
  });

  it('flags an own service that has nothing left', async () => {
    await renderAdvisor(ADVICE);

    expect(
      await screen.findByLabelText(/^Globoplay, Nada da sua lista/),
    ).toBeOnTheScreen();
  });

  it('leads to My services when none is chosen', async () => {
    await renderAdvisor({...ADVICE, ownServices: []});

    await pressButton(/^Já assina algum/);

    expect(await screen.findByText('O que você assina?')).toBeOnTheScreen();
  });

  it('invites the user to mark titles when none is unwatched', async () => {
    await renderAdvisor({});

    expect(
      await screen.findByText(/para comparar as assinaturas/),
    ).toBeOnTheScreen();
  });

  it('loads after a retry', async () => {
    const {api} = await renderAdvisor(ADVICE, {
      route: 'GET /subscription-advice',
      isUnreachable: true,
    });
    await screen.findByText('Não deu para carregar');
    api.setFault(null);

    await pressButton('Tentar de novo');

    expect(
      await screen.findByText('0 de 3 nos seus serviços'),
    ).toBeOnTheScreen();
  });
});
