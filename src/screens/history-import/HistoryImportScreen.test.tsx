import {screen, waitFor} from '@testing-library/react-native';
import {CITY_OF_GOD} from '@dev/fake-api/factories/browseFactories';
import {
  createHistoryCounts,
  createHistoryEntries,
  createHistoryPreview,
  createPickedArchive,
  createPickedFile,
  createUnmatchedEntry,
} from '@dev/fake-api/factories/historyFactories';
import {FakeRefusal} from '@dev/fake-api/FakeRoutes';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, pressButton} from '@dev/testing/userActions';
import {BATCH_SIZE} from '@/services/history/uploadHistoryEntries';

const PREVIEW_ROUTE = 'POST /history-import/preview';
const ENTRIES_ROUTE = 'POST /history-import/entries';

async function pickFiles({
  files = [createPickedFile('watched.csv')],
  preview = {},
  routes = {},
  fault,
} = {}) {
  const app = await renderApp({
    path: 'history-import',
    routes: {[PREVIEW_ROUTE]: () => createHistoryPreview(preview), ...routes},
    fault,
  });
  app.adapters.fileSharing.filesToPick = files;
  await pressButton('Escolher arquivos');
  return app;
}

async function completeImport(preview) {
  const app = await pickFiles({preview});
  await pressButton('Importar 2 títulos');
  await screen.findByText('Importação concluída');
  return app;
}

describe('choosing files', () => {
  it('explains how to export from the selected service', async () => {
    await renderApp({path: 'history-import'});

    await chooseOption('IMDb');

    expect(screen.getByText(/No site do IMDb/)).toBeOnTheScreen();
  });

  it('uploads only the needed files of an archive', async () => {
    const {api} = await pickFiles({
      files: [
        createPickedArchive({
          'profile.csv': 'ana@example.com',
          'watched.csv': 'Amélie',
        }),
      ],
    });

    await screen.findByText('2 títulos encontrados');

    expect(api.getRequests(PREVIEW_ROUTE)).toMatchObject([
      {body: {files: [{path: 'watched.csv', text: 'Amélie'}]}},
    ]);
  });

  it.each([
    ['corrupt.zip', /Não deu para abrir o arquivo/],
    ['planilha.xlsx', /Não achamos nenhuma lista/],
  ])('refuses %s without a request', async (name, expectedMessage) => {
    const {api} = await pickFiles({files: [createPickedFile(name)]});

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests(PREVIEW_ROUTE)).toEqual([]);
  });

  it('shows why the server refused the files', async () => {
    await pickFiles({
      routes: {
        [PREVIEW_ROUTE]: () =>
          new FakeRefusal(400, 'empty_history', 'Arquivo vazio.'),
      },
    });

    expect(await screen.findByText('Arquivo vazio.')).toBeOnTheScreen();
  });

  it('retries a failed upload without another selection', async () => {
    const {api} = await pickFiles({
      fault: {route: PREVIEW_ROUTE, isUnreachable: true},
    });
    await screen.findByText(/Confira sua internet/);
    api.setFault(null);

    await pressButton('Tentar de novo');

    expect(await screen.findByText('2 títulos encontrados')).toBeOnTheScreen();
  });

  it.each([
    ['list', 'Favoritos', 'favorites'],
    ['dateOrder', '05/03 é 5 de março', 'dayFirst'],
  ])(
    'asks for the %s of an ambiguous file',
    async (missingField, label, expectedValue) => {
      const ambiguity = {
        status: 'ambiguous',
        fileIndex: 0,
        missingField,
        message: 'Ambíguo.',
      };
      await pickFiles({
        routes: {
          [PREVIEW_ROUTE]: ({body}) =>
            body.files[0][missingField] === expectedValue
              ? createHistoryPreview()
              : ambiguity,
        },
      });

      await pressButton(label);

      expect(
        await screen.findByText('2 títulos encontrados'),
      ).toBeOnTheScreen();
    },
  );
});

describe('the preview', () => {
  it('shows the counts before anything is imported', async () => {
    const {api} = await pickFiles();

    expect(await screen.findByLabelText('Assistidos: +2')).toBeOnTheScreen();
    expect(api.getRequests(ENTRIES_ROUTE)).toEqual([]);
  });

  it('offers no import when the account has everything', async () => {
    await pickFiles({preview: {entries: []}});

    expect(await screen.findByText(/já está em dia/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Importar/})).toBeNull();
  });
});

describe('the import', () => {
  it('continues with the batch that failed', async () => {
    const {api} = await pickFiles({
      preview: {entries: createHistoryEntries(BATCH_SIZE + 1)},
      routes: {
        [ENTRIES_ROUTE]: jest
          .fn(() => createHistoryCounts())
          .mockReturnValueOnce(createHistoryCounts())
          .mockReturnValueOnce(
            new FakeRefusal(500, 'internal_error', 'Falhou.'),
          ),
      },
    });
    await pressButton('Importar 251 títulos');
    await screen.findByText('250 de 251 títulos salvos');

    await pressButton('Continuar de onde parou');

    await screen.findByText('251 títulos chegaram à sua conta.');
    expect(
      api.getRequests(ENTRIES_ROUTE).map(({body}) => body.entries.length),
    ).toEqual([BATCH_SIZE, 1, 1]);
  });

  it('downloads the watchlist again', async () => {
    const {api} = await completeImport();

    await waitFor(() => {
      const routes = api.getRequests().map(({route}) => route);
      expect(routes.slice(routes.indexOf(ENTRIES_ROUTE))).toContain(
        'GET /watchlist',
      );
    });
  });
});

describe('the summary', () => {
  it('counts skipped episodes and kept ratings', async () => {
    await completeImport({
      skippedEpisodeCount: 3,
      counts: createHistoryCounts({keptRatings: 1}),
    });

    expect(screen.getByText('3 episódios ignorados')).toBeOnTheScreen();
    expect(screen.getByText('1 avaliação mantida')).toBeOnTheScreen();
  });

  it('names the titles whose review was too long', async () => {
    await completeImport({
      warnings: [{type: 'reviewTooLong', titleNames: ['Jaws']}],
    });

    await pressButton('1 resenha longa demais');

    expect(await screen.findByText('Jaws')).toBeOnTheScreen();
  });

  it.each([
    ['a candidate', [CITY_OF_GOD], /1 sugestão/],
    ['a search result', [], /Buscar no catálogo/],
  ])(
    'imports an unmatched row as %s',
    async (_description, candidates, rowLabel) => {
      const entry = createUnmatchedEntry({candidates});
      const {api} = await completeImport({unmatchedEntries: [entry]});

      await pressButton(rowLabel);
      await pressButton(/^Cidade de Deus/);

      expect(await screen.findByLabelText('Assistidos: +3')).toBeOnTheScreen();
      expect(api.getRequests(ENTRIES_ROUTE).at(-1).body).toEqual({
        entries: [{titleId: CITY_OF_GOD.id, activity: entry.activity}],
      });
    },
  );

  it('keeps the choices open when saving one fails', async () => {
    const {api} = await completeImport({
      unmatchedEntries: [createUnmatchedEntry({candidates: [CITY_OF_GOD]})],
    });
    api.setFault({route: ENTRIES_ROUTE, isUnreachable: true});

    await pressButton(/1 sugestão/);
    await pressButton(/^Cidade de Deus/);

    expect(await screen.findByText(/Confira sua internet/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Buscar outro título'}),
    ).toBeOnTheScreen();
  });
});
