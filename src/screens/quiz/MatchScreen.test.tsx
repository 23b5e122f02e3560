import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {
  createMatch,
  createMatchQuestion,
  createMatchResult,
} from '@dev/fake-api/factories/matchFactories';
import {
  createDailyQuiz,
  createPlayHub,
} from '@dev/fake-api/factories/quizFactories';
import {createQuizRoutes} from '@dev/fake-api/routes/quizRoutes';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, pressButton} from '@dev/testing/userActions';
import {QuestionView} from './match/QuestionView';

jest.mock('./match/QuestionView', () => ({
  QuestionView: jest.fn(
    jest.requireActual('./match/QuestionView').QuestionView,
  ),
}));

const MATCH_PATH = 'play/match/match-1';
const ANSWER_ROUTE = 'POST /matches/:id/answers';

async function renderMatch(match = {}) {
  const app = await renderApp({
    path: MATCH_PATH,
    routes: createQuizRoutes(createMatch(match)),
  });
  await screen.findByText(/^Pergunta 1 de/);
  return app;
}

describe('answering', () => {
  it('marks a wrong choice and the correct option, with the explanation', async () => {
    await renderMatch();

    await pressButton('B: 2000');

    expect(
      await screen.findByText('Matrix estreou em 1999.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Sua resposta, errada: 2000'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Resposta certa: 1999')).toBeOnTheScreen();
  });

  it('moves the player up the live ranking after a correct answer', async () => {
    await renderMatch();
    await screen.findByText('48º Você');

    await pressButton('A: 1999');

    expect(await screen.findByText('+18 pts • 45º')).toBeOnTheScreen();
  });

  it('shows a famous line', async () => {
    await renderMatch({
      question: createMatchQuestion({quote: 'Não existe colher.'}),
    });

    expect(screen.getByText('“Não existe colher.”')).toBeOnTheScreen();
  });

  it('opens the result after the last answer', async () => {
    await renderMatch({questionCount: 1});
    await pressButton('A: 1999');

    await pressButton('Ver resultado');

    expect(await screen.findByLabelText('80 pontos')).toBeOnTheScreen();
  });

  it('opens the result when another device has ended the match', async () => {
    const {api} = await renderMatch();
    api.setFault({route: ANSWER_ROUTE, refusal: {status: 409}});
    api.setHandler('POST /matches/:id/question', () =>
      createMatch({result: createMatchResult()}),
    );

    await pressButton('A: 1999');

    expect(await screen.findByLabelText('80 pontos')).toBeOnTheScreen();
  });

  it('reports the answered question', async () => {
    const {api} = await renderMatch();
    await pressButton('B: 2000');
    await pressButton('Reportar pergunta');

    await chooseOption('A resposta está errada');

    await waitFor(() =>
      expect(api.getRequests('POST /matches/:id/reports')).toMatchObject([
        {body: {questionIndex: 0, reason: 'wrongAnswer'}},
      ]),
    );
  });
});

describe('the countdown', () => {
  function renderTimedMatch() {
    jest.useFakeTimers({advanceTimers: true});
    return renderMatch({questionTimeoutMs: 30_000});
  }
  const advanceClock = durationMs =>
    jest.setSystemTime(Date.now() + durationMs);

  it('check 5: sends a timeout after 30 s and advances by itself', async () => {
    const {api} = await renderTimedMatch();

    advanceClock(30_000);

    expect(await screen.findByText('Pergunta 2 de 10')).toBeOnTheScreen();
    expect(api.getRequests(ANSWER_ROUTE)).toMatchObject([
      {body: {questionIndex: 0, optionIndex: null}},
    ]);
  });

  it('counts the time spent in the background', async () => {
    await renderTimedMatch();
    await act(() => focusManager.setFocused(false));
    advanceClock(60_000);

    await act(() => focusManager.setFocused(true));

    expect(await screen.findByText('O tempo acabou')).toBeOnTheScreen();
  });

  it('does not render the question again', async () => {
    await renderTimedMatch();
    QuestionView.mockClear();

    advanceClock(10_000);
    await screen.findByLabelText(/^Tempo restante: 1\d s/);

    expect(QuestionView).not.toHaveBeenCalled();
  });
});

describe('a lost connection', () => {
  async function answerOffline() {
    const app = await renderMatch();
    await app.setOnline(false);
    await pressButton('A: 1999');
    await screen.findByText(/Guardamos sua resposta/);
    return app;
  }

  it('retries the answer until it arrives', async () => {
    const {api} = await answerOffline();

    api.setFault(null);

    expect(await screen.findByText('Acertou!')).toBeOnTheScreen();
  });

  it('keeps the answer across a restart', async () => {
    const app = await answerOffline();
    await app.restart(MATCH_PATH);
    await screen.findByRole('button', {name: 'Tentar de novo'});
    app.api.setFault(null);

    await pressButton('Tentar de novo');

    expect(await screen.findByText('Pergunta 2 de 10')).toBeOnTheScreen();
  });

  it('still lets the player leave', async () => {
    await answerOffline();
    await pressButton('Sair da partida');

    await pressButton('Encerrar');

    expect(
      await screen.findByRole('button', {name: /^Treino/}),
    ).toBeOnTheScreen();
  });
});

describe('quitting', () => {
  it('asks first when the back button is pressed', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderMatch();

    await act(() => addListener.mock.lastCall[1]());

    expect(screen.getByText('Encerrar a partida?')).toBeOnTheScreen();
  });

  it('ends the match and opens its result', async () => {
    await renderMatch();
    await pressButton('Sair da partida');

    await pressButton('Encerrar');

    expect(await screen.findByText('Corta! Até a próxima')).toBeOnTheScreen();
  });

  it('pauses the daily quiz and reloads the hub', async () => {
    const {api} = await renderMatch({mode: 'daily'});
    await pressButton('Sair da partida');
    api.setHandler('GET /play', () =>
      createPlayHub({dailyQuiz: createDailyQuiz({state: 'paused'})}),
    );

    await pressButton('Pausar');

    expect(
      await screen.findByText('Você parou na pergunta 1 de 10'),
    ).toBeOnTheScreen();
  });
});
