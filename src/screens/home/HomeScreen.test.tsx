import {screen, waitFor} from '@testing-library/react-native';
import {
  createTitleSummary,
  NETFLIX,
} from '@dev/fake-api/factories/catalogFactories';
import {createHome, createStory} from '@dev/fake-api/factories/homeFactories';
import {
  createDailyQuiz,
  createProgress,
  createUnfinishedMatch,
} from '@dev/fake-api/factories/quizFactories';
import {renderApp} from '@dev/testing/renderApp';
import {
  pullToRefresh,
  renderHome,
  waitForRequest,
} from '@dev/testing/renderHome';
import {pressButton} from '@dev/testing/userActions';

/** Requested at launch on any screen, by `BackgroundEffects`. */
const BACKGROUND_ROUTE_PATTERN =
  /account|watchlist|push|pending|practice-pack|play$|releases/;
const MATRIX = createTitleSummary({releaseDateBR: '2027-01-13'});
const BIRTHDAY = {
  id: 6384,
  name: 'Keanu Reeves',
  profilePath: null,
  date: '2027-01-13',
  age: 62,
};

describe('the sections', () => {
  it('need one request', async () => {
    const {api} = await renderHome({
      weekReleases: [MATRIX],
      trending: [MATRIX],
      streamingServices: [NETFLIX],
      stories: [createStory()],
      lastTitle: MATRIX,
    });

    await screen.findByText('Histórias e bastidores');

    const screenRoutes = api
      .getRequests()
      .map(({route}) => route)
      .filter(route => !BACKGROUND_ROUTE_PATTERN.test(route));
    expect(screenRoutes).toEqual(['GET /home']);
  });

  it('are omitted when they have no data', async () => {
    await renderHome({birthdays: [BIRTHDAY]});

    await screen.findByText('Aniversariantes');

    expect(
      screen.getAllByRole('heading').map(({props}) => props.children),
    ).toEqual(['Matinê', 'Quiz do dia', 'Aniversariantes']);
  });

  it('give way to an empty state on an empty catalog', async () => {
    await renderHome();

    await pressButton('Ver os modos de jogo');

    expect(
      await screen.findByRole('tab', {name: 'Jogar', selected: true}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['1º lugar: Matrix', '/titles/movie:603', {trending: [MATRIX]}],
    [
      'Matrix, Filme • 2h 16min',
      '/titles/movie:603',
      {todayReleases: [MATRIX]},
    ],
    [/Keanu Reeves.*62 anos/, '/people/6384', {birthdays: [BIRTHDAY]}],
    ['Ver tudo: Estreias da semana', '/releases', {weekReleases: [MATRIX]}],
  ])('link "%s" to %s', async (label, expectedPath, sections) => {
    const {api} = await renderHome(sections);

    await pressButton(label);

    expect(await waitForRequest(api, expectedPath)).toBeDefined();
  });

  it('reload on a pull', async () => {
    const {api} = await renderHome();
    api.setHandler('GET /home', () => createHome({stories: [createStory()]}));

    await pullToRefresh();

    expect(
      await screen.findByText('Como nasceu o bullet time'),
    ).toBeOnTheScreen();
  });

  it('load on a retry after a failure', async () => {
    const {api} = await renderApp({
      fault: {route: 'GET /home', isUnreachable: true},
    });
    await screen.findByText('Não deu para carregar');
    api.setFault(null);

    await pressButton('Tentar de novo');

    expect(await screen.findByText('Quiz do dia')).toBeOnTheScreen();
  });
});

describe('the daily quiz card', () => {
  const FINISHED = {
    state: 'finished',
    matchId: 'daily-1',
    correctCount: 8,
    score: 132,
  };

  it.each([
    ['unplayed', {}, {}, '10 perguntas · mantém sua sequência de 12 dias'],
    [
      'unplayed with the streak at risk',
      {},
      {isStreakAtRisk: true},
      'Jogue hoje e salve sua sequência de 12 dias',
    ],
    ['finished', FINISHED, {}, 'Você acertou 8 de 10 e fez 132 pontos'],
    [
      'from a day that has ended',
      {...FINISHED, endsAt: '2020-01-01T03:00:00Z'},
      {streakDays: 0},
      '10 perguntas · comece sua sequência hoje',
    ],
  ])(
    'describes a quiz that is %s',
    async (_, dailyQuiz, progress, expectedCaption) => {
      await renderHome({
        dailyQuiz: createDailyQuiz(dailyQuiz),
        progress: createProgress(progress),
      });

      expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
    },
  );

  it('is the only card for a paused daily quiz', async () => {
    await renderHome({
      dailyQuiz: createDailyQuiz({
        state: 'paused',
        matchId: 'daily-1',
        answeredCount: 3,
      }),
      unfinishedMatch: createUnfinishedMatch({id: 'daily-1', mode: 'daily'}),
    });

    expect(screen.getAllByText('Você respondeu 3 de 10')).toHaveLength(1);
  });

  it('starts the quiz', async () => {
    const {api} = await renderHome();

    await pressButton('Jogar');

    expect((await waitForRequest(api, '/matches')).body).toMatchObject({
      mode: 'daily',
    });
  });
});

describe('the continue card', () => {
  it('prefers the unfinished match to the last title', async () => {
    const {api} = await renderHome({
      unfinishedMatch: createUnfinishedMatch(),
      lastTitle: MATRIX,
    });

    await pressButton(
      'Continue de onde parou: Competitivo, Você respondeu 3 de 10',
    );

    await waitFor(() =>
      expect(api.getRequests()).toContainEqual(
        expect.objectContaining({
          path: expect.stringContaining('/matches/match-1'),
        }),
      ),
    );
  });

  it('shows a title whose resume write is still pending', async () => {
    await renderApp({
      path: 'title/movie:603',
      routes: {
        'GET /home': () =>
          createHome({
            lastTitle: createTitleSummary({id: 'movie:578', name: 'Tubarão'}),
          }),
      },
      fault: {route: 'PUT /resume', isUnreachable: true},
    });
    await screen.findByRole('heading', {name: 'Matrix'});

    await pressButton('Voltar');

    expect(
      await screen.findByRole('button', {
        name: /Continue de onde parou: Matrix/,
      }),
    ).toBeOnTheScreen();
  });
});
