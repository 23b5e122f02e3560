import {screen, waitFor} from '@testing-library/react-native';
import {
  createPlayHub,
  createPracticePack,
  createProgress,
} from '@dev/fake-api/factories/quizFactories';
import {FAKE_SIGN_IN_CODE} from '@dev/fake-api/routes/accountRoutes';
import {renderApp} from '@dev/testing/renderApp';
import {
  chooseOption,
  enterCode,
  pressButton,
  requestCode,
} from '@dev/testing/userActions';

/** Downloads a pack of two questions, goes offline and starts a match. */
async function startOfflinePractice(progress = {}) {
  const app = await renderApp({
    path: 'play',
    routes: {
      'GET /play': () => createPlayHub({progress: createProgress(progress)}),
      'GET /practice-pack': () => createPracticePack(2),
    },
  });
  await screen.findByLabelText(/^Nível/);
  await waitFor(() =>
    expect(
      app.runtime.queryClient.getQueryData(['practicePackVersion', 'pt']),
    ).toBe(7),
  );
  await app.setOnline(false);
  await pressButton(/^Treino/);
  return app;
}

async function finishMatch() {
  for (const label of ['A: 1999', 'Próxima', 'B: 2000', 'Ver resultado']) {
    await pressButton(label);
  }
}

async function quitMatch() {
  await pressButton('Sair da partida');
  await pressButton('Encerrar');
}

/** Reconnects, and returns the match requests that the write queue then sends. */
async function flushWrites(app) {
  await waitFor(() =>
    expect(app.runtime.store.getState().appStatus.hasSyncFailed).toBe(true),
  );
  const failedCount = app.api.getRequests().length;
  await app.setOnline(true);
  await waitFor(() =>
    expect(app.runtime.store.getState().pendingWrites).toEqual([]),
  );
  return app.api
    .getRequests()
    .slice(failedCount)
    .filter(({route}) => route.startsWith('POST /matches'))
    .map(({body}) => body);
}

it('check 7: extends the streak offline and uploads the match on reconnect', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    now: new Date('2027-01-14T22:30:00-03:00'),
  });
  const app = await startOfflinePractice({
    streakDays: 3,
    lastStreakDate: '2027-01-13',
  });

  await finishMatch();

  expect(await screen.findByLabelText('4 dias seguidos')).toBeOnTheScreen();
  expect(await flushWrites(app)).toMatchObject([
    {
      offline: true,
      abandoned: false,
      deviceDate: '2027-01-14',
      answers: [{optionKey: 'value:1999'}, {optionKey: 'value:2000'}],
    },
  ]);
});

it('check 10: shows the level-up when a correct answer passes 50 XP', async () => {
  await startOfflinePractice({xp: 49, level: 1});

  await finishMatch();

  expect(
    await screen.findByLabelText('Subiu de nível: Nível 2, Pipoqueiro'),
  ).toBeOnTheScreen();
});

it('adds the XP of an unsent match to the hub', async () => {
  await startOfflinePractice();
  await finishMatch();

  await pressButton('Voltar');

  expect(await screen.findByText('faltam 164 XP')).toBeOnTheScreen();
});

it('continues after a restart', async () => {
  const app = await startOfflinePractice();
  await pressButton('A: 1999');
  await app.restart('play');

  await pressButton('Continuar partida, Treino • 1 de 2');

  expect(await screen.findByText('Pergunta 2 de 2')).toBeOnTheScreen();
});

it("continues from Home's card", async () => {
  const app = await startOfflinePractice();
  await pressButton('A: 1999');
  await app.setOnline(true);
  await app.restart();

  await pressButton(/^Continue de onde parou: Treino/);

  expect(await screen.findByText('Pergunta 2 de 2')).toBeOnTheScreen();
});

it('uploads a match that was quit, and then its report', async () => {
  const app = await startOfflinePractice();
  await pressButton('A: 1999');
  await pressButton('Reportar pergunta');
  await chooseOption('Outro problema');

  await quitMatch();

  expect((await flushWrites(app)).slice(-2)).toMatchObject([
    {abandoned: true},
    {questionIndex: 0, reason: 'other'},
  ]);
});

it('plays the bundled pack when nothing was ever downloaded', async () => {
  await renderApp({path: 'play', fault: {isUnreachable: true}});
  await screen.findByText('Sem conexão. O treino continua funcionando.');

  await pressButton(/^Treino/);

  expect(await screen.findByText('Pergunta 1 de 10')).toBeOnTheScreen();
});

it("keeps a guest's match on the device until sign-in", async () => {
  const {api} = await renderApp({status: 'guest', path: 'play/practice'});
  await pressButton(/^A: /);
  await quitMatch();
  await pressButton(/^Entre para guardar seu progresso/);
  const guestRequests = api.getRequests();

  await requestCode('ana@example.com');
  await enterCode(FAKE_SIGN_IN_CODE);

  expect(guestRequests).toEqual([]);
  await waitFor(() => expect(api.getRequests('POST /matches')).toHaveLength(1));
});

it('starts on a retry after the bundled pack failed to load', async () => {
  const {adapters} = await renderApp({status: 'guest', path: 'play'});
  const readPack = jest
    .spyOn(adapters, 'readBundledPack')
    .mockRejectedValue(new Error('No space left on device'));
  await pressButton(/^Treino/);
  await screen.findByRole('button', {name: 'Tentar de novo'});
  readPack.mockRestore();

  await pressButton('Tentar de novo');

  expect(await screen.findByRole('button', {name: /^A: /})).toBeOnTheScreen();
});
