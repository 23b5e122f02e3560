import {fireEvent, screen} from '@testing-library/react-native';
import searchMessages from '@/i18n/messages/search.json';
import {
  createMatch,
  createMatchResult,
} from '@dev/fake-api/factories/matchFactories';
import {
  createDailyQuiz,
  createPlayHub,
  createProgress,
  createUnfinishedMatch,
} from '@dev/fake-api/factories/quizFactories';
import {createTitleDetails} from '@dev/fake-api/factories/titleFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, fillField, pressButton} from '@dev/testing/userActions';

const renderHub = (hub = {}, routes = {}) =>
  renderApp({
    path: 'play',
    routes: {'GET /play': () => createPlayHub(hub), ...routes},
  });

async function findMatchRequest(api) {
  await screen.findByText('Pergunta 1 de 10');
  return api.getRequests('POST /matches')[0]?.body;
}

describe('the Play hub', () => {
  it('shows the level and the weekly position', async () => {
    await renderHub();

    expect(
      await screen.findByLabelText('Nível 23, Continuísta, faltam 166 XP'),
    ).toBeOnTheScreen();
    expect(screen.getByText('48º na semana')).toBeOnTheScreen();
  });

  it('warns when the streak is at risk', async () => {
    await renderHub({progress: createProgress({isStreakAtRisk: true})});

    expect(
      await screen.findByLabelText('Sequência de 12 dias em risco'),
    ).toBeOnTheScreen();
  });

  it('warns offline when the cached streak was last credited yesterday', async () => {
    jest.useFakeTimers({advanceTimers: true, now: new Date(2027, 0, 14, 9)});
    const app = await renderHub({
      progress: createProgress({lastStreakDate: '2027-01-13'}),
    });
    await screen.findByText('Continuísta');

    await app.setOnline(false);

    expect(
      await screen.findByLabelText('Sequência de 12 dias em risco'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['daily', 'Jogar'],
    ['quote', /^Frases famosas/],
  ])('starts a %s match', async (mode, label) => {
    const {api} = await renderHub();

    await pressButton(label);

    expect(await findMatchRequest(api)).toMatchObject({mode});
  });

  it('check 6: shows the finished daily quiz and starts no match', async () => {
    const {api} = await renderHub(
      {dailyQuiz: createDailyQuiz({state: 'finished', matchId: 'match-1'})},
      {
        'GET /matches/:id': () =>
          createMatch({mode: 'daily', result: createMatchResult()}),
      },
    );

    await pressButton('Resultado');

    expect(
      await screen.findByLabelText('Você acertou 8 de 10'),
    ).toBeOnTheScreen();
    expect(api.getRequests('POST /matches')).toEqual([]);
  });

  it('offers a new daily quiz once the finished one has expired', async () => {
    await renderHub({
      dailyQuiz: createDailyQuiz({
        state: 'finished',
        matchId: 'match-1',
        endsAt: '2020-01-01T03:00:00.000Z',
      }),
    });

    await screen.findByText('Continuísta');

    expect(screen.getByRole('button', {name: 'Jogar'})).toBeOnTheScreen();
  });

  it('continues an unfinished match without creating one', async () => {
    const {api} = await renderHub({unfinishedMatch: createUnfinishedMatch()});

    await pressButton('Continuar partida, Competitivo • 3 de 10');

    expect(await findMatchRequest(api)).toBeUndefined();
  });

  it('prompts a guest to sign in for a ranked mode, with no request', async () => {
    const {api} = await renderApp({status: 'guest'});

    await pressButton(/^Competitivo/);

    expect(
      await screen.findByRole('button', {name: /^Entrar/}),
    ).toBeOnTheScreen();
    expect(api.getRequests()).toEqual([]);
  });
});

describe('the builder', () => {
  const renderBuilder = () => renderApp({path: 'play/quiz-builder'});
  const findSlider = () => screen.findByLabelText('Número de perguntas');

  it("check 8: limits the slider to a title's 12 questions", async () => {
    await renderApp({
      path: 'play/quiz-builder?titleId=movie:603',
      routes: {
        'GET /titles/:id': () => createTitleDetails({questionCount: 12}),
      },
    });

    expect(await findSlider()).toHaveProp('maximumValue', 12);
  });

  it('blocks a scope with fewer than 5 questions', async () => {
    await renderBuilder();

    await chooseOption(/^Faroeste/);

    expect(
      screen.getByText('Ainda não há perguntas suficientes'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Começar'})).toBeDisabled();
  });

  it('starts a match with the chosen scope, count and mode', async () => {
    const {api} = await renderBuilder();
    await chooseOption('Década');
    await fireEvent(await findSlider(), 'valueChange', 25);
    await chooseOption(/^Treino/);

    await pressButton('Começar');

    expect(await findMatchRequest(api)).toMatchObject({
      scope: {decade: 1990, mode: 'practice'},
      questionCount: 25,
    });
  });

  it('lowers the count to the questions about watched titles', async () => {
    const {api} = await renderBuilder();
    await chooseOption('Assistidos');

    await pressButton('Começar');

    expect(await findMatchRequest(api)).toMatchObject({
      scope: {watched: true},
      questionCount: 7,
    });
  });

  it('finds a title by search', async () => {
    const {api} = await renderBuilder();
    await chooseOption('Título');
    await fillField(searchMessages.pt.picker.field, 'matrix');
    await pressButton(/^Matrix/);

    await pressButton('Começar');

    expect(await findMatchRequest(api)).toMatchObject({
      scope: {titleId: 'movie:603'},
    });
  });
});
