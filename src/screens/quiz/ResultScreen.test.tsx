import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  createMatch,
  createMatchResult,
  createReviewedAnswer,
} from '@dev/fake-api/factories/matchFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, pressButton} from '@dev/testing/userActions';
import {Dimensions} from 'react-native';

function renderEndedMatch(page, result = {}, match = {}) {
  return renderApp({
    path: `play/match/match-0/${page}`,
    routes: {
      'GET /matches/:id': () =>
        createMatch({
          id: 'match-0',
          ...match,
          result: createMatchResult(result),
        }),
    },
  });
}

describe('the result', () => {
  it('lists an unlocked trophy', async () => {
    await renderEndedMatch('result', {
      unlockedTrophies: [
        {
          id: 'streak-7',
          name: 'Cadeira cativa',
          condition: 'Jogue 7 dias seguidos',
          tier: 'silver',
          icon: 'flame',
        },
      ],
    });

    expect(
      await screen.findByLabelText(/^Novo troféu • Prata: Cadeira cativa/),
    ).toBeOnTheScreen();
  });

  it('opens a title that the match asked about', async () => {
    const {api} = await renderEndedMatch('result');

    await pressButton('Matrix');

    await waitFor(() =>
      expect(api.getRequests('GET /titles/:id')).toHaveLength(1),
    );
  });

  it('previews a share image with no question or answer', async () => {
    await renderEndedMatch('result');

    await pressButton('Compartilhar resultado');

    expect(await screen.findByText('Você faz melhor?')).toBeOnTheScreen();
    expect(screen.queryByText(/Matrix|1999/)).toBeNull();
  });

  it('plays a custom match again with the same scope', async () => {
    const match = {
      mode: 'custom',
      scope: {genreId: 18, mode: 'competitive'},
      questionCount: 20,
    };
    const {api} = await renderEndedMatch('result', {}, match);

    await pressButton('Jogar de novo');

    await screen.findByText(/^Pergunta 1 de/);
    expect(api.getRequests('POST /matches')).toMatchObject([{body: match}]);
  });

  it('does not offer to play the daily quiz again', async () => {
    await renderEndedMatch('result', {}, {mode: 'daily'});

    await screen.findByText('Sessão de gala!');

    expect(screen.queryByText('Jogar de novo')).toBeNull();
  });

  it('opens the match while it is still active', async () => {
    await renderApp({path: 'play/match/match-1/result'});

    expect(await screen.findByText('Pergunta 1 de 10')).toBeOnTheScreen();
  });
});

describe('the answer review', () => {
  it('names where a title streams and opens its page', async () => {
    const {api} = await renderEndedMatch('result');
    await pressButton('Rever as respostas');

    await pressButton('Abrir Matrix, Netflix');

    await waitFor(() =>
      expect(api.getRequests('GET /titles/:id')).toMatchObject([
        {path: '/titles/movie:603'},
      ]),
    );
  });

  it('adds a title to the watchlist', async () => {
    await renderEndedMatch('answers');

    await userEvent.press(
      await screen.findByLabelText('Quero assistir: Matrix'),
    );

    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  it('filters the wrong answers', async () => {
    await renderEndedMatch('answers', {
      review: [0, 1].map(index =>
        createReviewedAnswer({questionIndex: index, optionIndex: index}),
      ),
    });

    await chooseOption('Erros (1)');

    expect(await screen.findByText(/^Pergunta \d/)).toHaveTextContent(
      'Pergunta 2 • Lançamento',
    );
  });
});

describe('the result with large text', () => {
  const setFontScale = fontScale =>
    act(() =>
      Dimensions.set({window: {...Dimensions.get('window'), fontScale}}),
    );
  beforeEach(() => setFontScale(2));
  afterEach(() => setFontScale(1));

  it('keeps its actions', async () => {
    await renderEndedMatch('result');

    expect(
      await screen.findByRole('button', {name: 'Compartilhar resultado'}),
    ).toBeOnTheScreen();
  });
});
