import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {REQUEST_TIMEOUT_MS} from '@/services/api/apiClient';
import {selectWatchlist} from '@/store/selectors';
import {
  createTitleSummary,
  GLOBOPLAY,
  NETFLIX,
} from '@dev/fake-api/factories/catalogFactories';
import {createSeason} from '@dev/fake-api/factories/titleFactories';
import {renderTitle} from '@dev/testing/renderTitle';
import {chooseOption, pressButton} from '@dev/testing/userActions';

const TITLE_ROUTE = 'GET /titles/:id';
const SEASON_ROUTE = 'GET /titles/:id/seasons/:seasonNumber';
const offers = {subscription: [NETFLIX, GLOBOPLAY], rent: [], buy: []};
const sequel = createTitleSummary({id: 'movie:604', name: 'Matrix Reloaded'});
const series = {
  id: 'series:1396',
  type: 'series',
  seasonCount: 2,
  seasons: [createSeason(1), createSeason(2), createSeason(0)],
};

const getRequestedPaths = api => api.getRequests().map(({path}) => path);

describe('the first view', () => {
  it('shows the year, runtime, genres and age rating', async () => {
    await renderTitle({ageRating: '14'});

    expect(
      await screen.findByText('1999 • 2h 16min • Ficção científica'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/menores de 14 anos/)).toBeOnTheScreen();
  });

  it('omits the average and the sections that have no data', async () => {
    await renderTitle();
    await screen.findByText('Ficha técnica');

    expect(
      screen.getAllByRole('heading').map(({props}) => props.children),
    ).toEqual(['Matrix', 'Onde assistir', 'Ficha técnica']);
    expect(screen.queryByText(/leitor/)).toBeNull();
  });

  it('shows the release day of the catalog on a device west of UTC', async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      now: new Date('2027-01-20T23:30:00-03:00'),
    });

    await renderTitle({releaseDateBR: '2027-01-21'});

    expect(
      await screen.findByText('Estreia no Brasil em 21 de janeiro de 2027'),
    ).toBeOnTheScreen();
  });

  it('disables the quiz of a title with 3 questions', async () => {
    await renderTitle({questionCount: 3}, {user: {locale: 'en'}});

    expect(
      await screen.findByRole('button', {name: /Not enough questions yet/}),
    ).toBeDisabled();
  });

  it('enables the quiz of a title with 5 questions', async () => {
    await renderTitle({questionCount: 5});

    expect(
      await screen.findByRole('button', {name: /Quiz sobre.*5 perguntas/}),
    ).toBeEnabled();
  });

  it('records the opened title on the device and on the server', async () => {
    const {api, runtime} = await renderTitle({offers});

    await waitFor(() =>
      expect(api.getRequests('PUT /resume')).toMatchObject([
        {body: {lastTitleId: 'movie:603'}},
      ]),
    );
    expect(runtime.store.getState().viewedTitles).toMatchObject([
      {
        id: 'movie:603',
        genreIds: [878],
        streamingServiceIds: ['netflix', 'globoplay'],
      },
    ]);
  });
});

describe('where to watch', () => {
  it("lists and marks the user's own service first", async () => {
    await renderTitle({offers}, {user: {streamingServiceIds: ['globoplay']}});

    const services = await screen.findAllByRole('button', {
      name: /Netflix|Globoplay/,
    });

    expect(services[0]).toHaveAccessibleName('Globoplay, Você assina');
    expect(services[1]).toHaveAccessibleName('Netflix');
  });

  it('opens the page of a subscription service', async () => {
    const {api} = await renderTitle({offers});

    await pressButton('Netflix');

    await waitFor(() =>
      expect(getRequestedPaths(api)).toContain('/streaming-services/netflix'),
    );
  });

  it('suggests the watchlist when there is no offer', async () => {
    await renderTitle();

    expect(
      await screen.findByText(/Toque em “Quero assistir”/),
    ).toBeOnTheScreen();
  });
});

describe('the actions', () => {
  it('lists a streaming title as available while offline', async () => {
    const app = await renderTitle({offers});
    await screen.findByText('Onde assistir');
    await app.setOnline(false);

    await pressButton('Quero assistir');

    expect(await screen.findByText('Na sua lista')).toBeOnTheScreen();
    expect(
      selectWatchlist(app.runtime.store.getState()).get('movie:603'),
    ).toMatchObject({state: 'available'});
  });

  it.each(['Favorito', 'Já assisti'])(
    'checks "%s" before the server has the edit',
    async name => {
      await renderTitle(
        {},
        {fault: {route: 'PUT /interactions/:titleId', isUnreachable: true}},
      );

      await userEvent.press(await screen.findByRole('checkbox', {name}));

      expect(
        await screen.findByRole('checkbox', {checked: true}),
      ).toHaveAccessibleName(name);
    },
  );

  it('shares the captured image', async () => {
    const {adapters} = await renderTitle();
    await pressButton('Compartilhar');

    await pressButton('Compartilhar imagem');

    await waitFor(() =>
      expect(adapters.fileSharing.sharedImageUris).toHaveLength(1),
    );
  });

  it('reports a failure to share', async () => {
    const {adapters} = await renderTitle();
    jest
      .spyOn(adapters.fileSharing, 'shareImage')
      .mockRejectedValue(new Error('no space left on device'));
    await pressButton('Compartilhar');

    await pressButton('Compartilhar imagem');

    expect(
      await screen.findByText(/Não deu para compartilhar/),
    ).toBeOnTheScreen();
  });
});

describe('the lower sections', () => {
  it('shows trivia, source material and the franchise', async () => {
    await renderTitle({
      trivia: ['Foi filmado em Sydney.'],
      sourceMaterials: [{name: 'Neuromancer', authors: ['William Gibson']}],
      franchise: {
        id: 1,
        name: 'Matrix',
        titles: [createTitleSummary(), sequel],
      },
    });

    expect(await screen.findByText('Você está aqui')).toBeOnTheScreen();
    expect(screen.getByText('Foi filmado em Sydney.')).toBeOnTheScreen();
    expect(screen.getByText('William Gibson')).toBeOnTheScreen();
  });

  it('expands a long list of awards', async () => {
    const awards = [1, 2, 3, 4, 5, 6].map(number => ({
      name: `Prêmio ${number}`,
      year: 2000,
      outcome: 'won',
    }));
    await renderTitle({awards});

    await pressButton('Ver mais 2');

    expect(await screen.findByText('Prêmio 6')).toBeOnTheScreen();
  });

  it('opens a recommendation that is labelled with its reason', async () => {
    const {api} = await renderTitle({
      recommendations: [
        {title: sequel, reason: 'sameFranchise', label: 'Da mesma franquia'},
      ],
    });

    await pressButton('Matrix Reloaded, Da mesma franquia');

    await waitFor(() =>
      expect(getRequestedPaths(api)).toContain('/titles/movie:604'),
    );
  });

  it("shows the chosen season's episodes", async () => {
    await renderTitle(series);

    await chooseOption('Especiais');

    expect(await screen.findByText('Capítulo 0x1')).toBeOnTheScreen();
  });

  it('retries episodes that failed to load', async () => {
    const {api} = await renderTitle(series, {
      fault: {route: SEASON_ROUTE, isUnreachable: true},
    });
    await screen.findByText('Não deu para carregar os episódios.');
    api.setFault(null);

    await pressButton('Tentar de novo');

    expect(await screen.findByText('Capítulo 1x1')).toBeOnTheScreen();
  });
});

describe('a slow or missing network', () => {
  it('tags the cached title when the request times out after a restart', async () => {
    const app = await renderTitle();
    await screen.findByText('Onde assistir');
    app.api.setFault({route: TITLE_ROUTE, delayMs: 10 * REQUEST_TIMEOUT_MS});

    await app.restart('title/movie:603');

    expect(
      await screen.findByText(
        'Pode estar desatualizado',
        {},
        {timeout: 5 * REQUEST_TIMEOUT_MS},
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Um hacker descobre/)).toBeOnTheScreen();
  });

  it('tags the open title when the device goes offline', async () => {
    const app = await renderTitle();
    await screen.findByText('Onde assistir');

    await app.setOnline(false);

    expect(
      await screen.findByText('Pode estar desatualizado'),
    ).toBeOnTheScreen();
  });

  it('offers a retry when nothing is cached', async () => {
    const {api} = await renderTitle(
      {},
      {fault: {route: TITLE_ROUTE, isUnreachable: true}},
    );
    await screen.findByText('Não deu para carregar');
    api.setFault(null);

    await pressButton('Tentar de novo');

    expect(await screen.findByText(/Um hacker descobre/)).toBeOnTheScreen();
  });
});
