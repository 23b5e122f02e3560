import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  createSearchResults,
  createStreamingServiceDetails,
} from '@dev/fake-api/factories/browseFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, fillField, pressButton} from '@dev/testing/userActions';

const findButton = name => screen.findByRole('button', {name});
const getLastSearch = app => app.api.getRequests('GET /search').at(-1)?.query;

describe('the indexes', () => {
  it.each([
    ['Gêneros', 'Crime, 1.200 títulos', {genre: '80', sort: 'popularity'}],
    ['Décadas', 'Anos 90, 30 títulos', {decade: '1990', sort: 'popularity'}],
    ['Países', 'Brasil, 20 títulos', {country: 'BR', sort: 'popularity'}],
    [
      'Franquias',
      'Star Wars, 3 títulos • 1977–1983',
      {franchiseId: '10', sort: 'oldest'},
    ],
    [
      'Doramas',
      'Coreia do Sul, 6 títulos',
      {type: 'drama', country: 'KR', sort: 'popularity'},
    ],
  ])(
    'open a list from %s through "%s"',
    async (indexName, entryName, expectedParams) => {
      const app = await renderApp({path: 'search/indexes/genres'});
      await chooseOption(indexName);

      await pressButton(entryName);

      await waitFor(() => expect(getLastSearch(app)).toEqual(expectedParams));
    },
  );

  it('stay readable offline under the outdated tag', async () => {
    const app = await renderApp({path: 'search/indexes/countries'});
    await findButton(/^Brasil/);

    await app.setOnline(false);

    expect(
      await screen.findByText('Pode estar desatualizado'),
    ).toBeOnTheScreen();
    expect(await findButton(/^Brasil/)).toBeOnTheScreen();
  });
});

describe('a title list', () => {
  const path = 'search/titles/Crime?genre=80';

  it('requests the chosen order', async () => {
    const app = await renderApp({path});
    await findButton('Matrix, 1999');

    await chooseOption('A–Z');

    await waitFor(() =>
      expect(getLastSearch(app)).toEqual({genre: '80', sort: 'name'}),
    );
  });

  it('loads after a retry', async () => {
    const app = await renderApp({
      path,
      fault: {route: 'GET /search', refusal: {status: 503}},
    });
    await screen.findByText('Não deu para carregar');
    app.api.setFault(null);

    await pressButton('Tentar de novo');

    expect(await findButton('Matrix, 1999')).toBeOnTheScreen();
  });

  it('leads to Search when it is empty', async () => {
    await renderApp({
      path,
      routes: {'GET /search': () => createSearchResults()},
    });

    await pressButton('Buscar no catálogo');

    expect(await findButton('Filtros')).toBeOnTheScreen();
  });
});

describe('a streaming service', () => {
  const path = 'search/service/netflix';

  it('shows its highlights and titles from one request', async () => {
    const app = await renderApp({path});

    expect(await findButton('Cidade de Deus, Filme • 2002')).toBeOnTheScreen();
    expect(await findButton('Matrix, 1999')).toBeOnTheScreen();
    expect(getLastSearch(app)).toBeUndefined();
  });

  it('continues its list through the search route', async () => {
    const getService = () => createStreamingServiceDetails({nextCursor: '2'});
    const app = await renderApp({
      path,
      routes: {'GET /streaming-services/:id': getService},
    });

    expect(await findButton('Cidade de Deus, 2002')).toBeOnTheScreen();
    expect(getLastSearch(app)).toEqual({
      streamingServiceId: 'netflix',
      cursor: '2',
    });
  });

  it('searches only its own titles', async () => {
    const app = await renderApp({path});
    await pressButton('Buscar na Netflix');

    await fillField('Buscar na Netflix', 'duna');

    expect(
      await screen.findByText('“duna” não está na assinatura Netflix'),
    ).toBeOnTheScreen();
    expect(getLastSearch(app)).toEqual({
      streamingServiceId: 'netflix',
      query: 'duna',
    });
  });

  it('goes back from its search to its highlights', async () => {
    await renderApp({path});
    await pressButton('Buscar na Netflix');

    await pressButton('Voltar');

    expect(await screen.findByText('Destaques')).toBeOnTheScreen();
  });

  it.each([
    [['mubi'], ['mubi', 'netflix']],
    [['netflix', 'mubi'], ['mubi']],
  ])(
    'toggles the own services from %j to %j',
    async (streamingServiceIds, expectedIds) => {
      const app = await renderApp({path, user: {streamingServiceIds}});

      await userEvent.press(await screen.findByRole('switch'));

      await waitFor(() =>
        expect(app.api.getRequests('PATCH /account')).toMatchObject([
          {body: {streamingServiceIds: expectedIds}},
        ]),
      );
    },
  );
});
