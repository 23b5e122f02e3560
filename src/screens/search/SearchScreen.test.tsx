import {once} from 'node:events';
import {screen, waitFor} from '@testing-library/react-native';
import {REQUEST_TIMEOUT_MS} from '@/services/api/apiClient';
import {
  CITY_OF_GOD,
  createSearchResults,
} from '@dev/fake-api/factories/browseFactories';
import {createTitleSummary} from '@dev/fake-api/factories/catalogFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, fillField, pressButton} from '@dev/testing/userActions';

const OFFLINE_BANNER = /^Resultados offline/;
const NO_OFFLINE_RESULTS = 'Nada entre os títulos que você já abriu';

const renderSearch = (options = {}) => renderApp({path: 'search', ...options});
const typeQuery = query =>
  fillField('Filmes, séries, doramas e pessoas', query);
const findButton = name => screen.findByRole('button', {name});
const listSearches = app =>
  app.api.getRequests('GET /search').map(request => request.query);

async function renderAfterViewingMatrix() {
  const app = await renderApp({path: 'search/title/movie:603'});
  await screen.findByText(/^Um hacker descobre/);
  await pressButton('Voltar');
  await findButton('Parasita, 2019');
  return app;
}

describe('before a search', () => {
  it('loads the trending titles without searching', async () => {
    const app = await renderSearch();

    expect(await findButton('Parasita, 2019')).toBeOnTheScreen();
    expect(app.api.getRequests('GET /indexes')).toHaveLength(1);
    expect(listSearches(app)).toEqual([]);
  });

  it('lists the recently viewed titles', async () => {
    await renderAfterViewingMatrix();

    expect(await findButton('Matrix, Filme • 1999')).toBeOnTheScreen();
  });
});

describe('online', () => {
  it('keeps the previous results while the next ones load', async () => {
    const app = await renderSearch();
    await typeQuery('matrix');
    await findButton('Matrix, 1999');
    app.api.setHandler('GET /search', () => new Promise(() => {}));

    await typeQuery('cidade');

    await waitFor(() => expect(listSearches(app)).toHaveLength(2));
    expect(await findButton('Matrix, 1999')).toBeOnTheScreen();
  });

  it('cancels the request for a query that has changed', async () => {
    const openQueries = new Set();
    const holdRequest = async ({query: {query}, socket}) => {
      openQueries.add(query);
      await once(socket, 'close');
      openQueries.delete(query);
    };
    await renderSearch({routes: {'GET /search': holdRequest}});
    await typeQuery('mat');
    await waitFor(() => expect([...openQueries]).toEqual(['mat']));

    await typeQuery('matrix');

    await waitFor(() => expect([...openQueries]).toEqual(['matrix']), {
      timeout: REQUEST_TIMEOUT_MS / 2,
    });
  });

  it('appends the next page at the end of the list', async () => {
    const getPage = ({query}) =>
      createSearchResults(
        query.cursor
          ? {items: [CITY_OF_GOD]}
          : {items: [createTitleSummary()], nextCursor: '2'},
      );
    await renderSearch({routes: {'GET /search': getPage}});

    await typeQuery('a');

    expect(await findButton('Cidade de Deus, 2002')).toBeOnTheScreen();
    expect(await findButton('Matrix, 1999')).toBeOnTheScreen();
  });

  it('opens a person from the results', async () => {
    const people = [{id: 6384, name: 'Keanu Reeves', profilePath: null}];
    await renderSearch({
      routes: {'GET /search': () => createSearchResults({people})},
    });
    await typeQuery('keanu');

    await pressButton('Keanu Reeves');

    expect(await screen.findByText('Ator canadense.')).toBeOnTheScreen();
  });

  it('names the query that found nothing', async () => {
    await renderSearch();

    await typeQuery(' xyz ');

    expect(
      await screen.findByText('Nada encontrado para “xyz”'),
    ).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    ['Tipo', 'Doramas', {type: 'drama'}],
    ['Gênero', 'Crime', {genre: '80'}],
    ['Década', 'Anos 90', {decade: '1990'}],
    ['Ano', '2002', {year: '2002'}],
    ['País', 'Brasil', {country: 'BR'}],
    ['Streaming', 'Meus streamings', {streamingServiceId: 'netflix,mubi'}],
  ])(
    'searches by %s with the option %s',
    async (chipName, optionName, expectedParams) => {
      const app = await renderSearch({
        user: {streamingServiceIds: ['netflix', 'mubi']},
      });
      await pressButton(chipName);

      await chooseOption(optionName);

      await waitFor(() => expect(listSearches(app)).toEqual([expectedParams]));
    },
  );

  it.each([
    [[], ['Netflix', 'Globoplay']],
    [['globoplay'], ['Meus streamings', 'Globoplay', 'Netflix']],
  ])(
    'lists the own services %j before the others',
    async (streamingServiceIds, expectedNames) => {
      await renderSearch({user: {streamingServiceIds}});
      await findButton('Parasita, 2019');

      await pressButton('Streaming');

      expect(await screen.findAllByRole('radio')).toEqual(
        expectedNames.map(name => screen.getByRole('radio', {name})),
      );
    },
  );

  it('combines the choices made in the filter button’s sheet', async () => {
    const app = await renderSearch();
    await pressButton('Filtros');

    await chooseOption('Filmes');
    await chooseOption('Brasil');
    await pressButton('Ver resultados');

    expect(await findButton('Filtros, 2 ativos')).toBeOnTheScreen();
    await waitFor(() =>
      expect(listSearches(app)).toContainEqual({type: 'movie', country: 'BR'}),
    );
  });

  it.each(['Remover filtro: Séries', 'Limpar filtros'])(
    'recovers from an empty result through "%s"',
    async buttonName => {
      const findMovies = ({query}) =>
        createSearchResults({items: query.type ? [] : [CITY_OF_GOD]});
      await renderSearch({routes: {'GET /search': findMovies}});
      await typeQuery('cidade');
      await pressButton('Tipo');
      await chooseOption('Séries');
      await screen.findByText('Nenhum título com esses filtros');

      await pressButton(buttonName);

      expect(await findButton('Cidade de Deus, 2002')).toBeOnTheScreen();
    },
  );
});

describe('offline', () => {
  it('check 12: shows a viewed title under the offline results banner', async () => {
    const app = await renderAfterViewingMatrix();
    await app.setOnline(false);

    await typeQuery('matrix');

    expect(await findButton('Matrix, 1999')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('check 12: omits a title that was listed but never opened', async () => {
    const app = await renderAfterViewingMatrix();
    await typeQuery('cidade');
    await findButton('Cidade de Deus, 2002');

    await app.setOnline(false);

    expect(await screen.findByText(NO_OFFLINE_RESULTS)).toBeOnTheScreen();
    expect(screen.queryByText('Cidade de Deus')).not.toBeOnTheScreen();
  });

  it('check 12: finds a viewed title after a restart', async () => {
    const app = await renderAfterViewingMatrix();
    await app.setOnline(false);
    await app.restart('search');

    await typeQuery('matrix');

    expect(await findButton('Matrix, 1999')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('filters the viewed titles by a cached genre after a restart', async () => {
    const app = await renderAfterViewingMatrix();
    await app.setOnline(false);
    await app.restart('search');

    await pressButton('Gênero');
    await chooseOption('Ficção científica');

    expect(await findButton('Matrix, 1999')).toBeOnTheScreen();
  });

  it('explains a filter whose options were never downloaded', async () => {
    await renderSearch({fault: {isUnreachable: true}});

    await pressButton('Gênero');

    expect(
      await screen.findByText(/assim que a internet voltar/),
    ).toBeOnTheScreen();
  });

  it('searches the viewed titles when the server fails', async () => {
    const app = await renderAfterViewingMatrix();
    app.api.setFault({refusal: {status: 503}});

    await typeQuery('matrix');

    expect(await findButton('Matrix, 1999')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('returns to the whole catalog when a retry succeeds', async () => {
    const app = await renderSearch({
      fault: {route: 'GET /search', refusal: {status: 503}},
    });
    await typeQuery('cidade');
    await screen.findByText(OFFLINE_BANNER);
    app.api.setFault(null);

    await pressButton('Tentar de novo');

    expect(await findButton('Cidade de Deus, 2002')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });
});
