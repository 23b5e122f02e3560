import {act, screen} from '@testing-library/react-native';
import {
  createRankedPlayer,
  createRanking,
} from '@dev/fake-api/factories/progressFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, pressButton} from '@dev/testing/userActions';

const ROUTE = 'GET /rankings/:period';
const WEEK_END = '2027-01-18T03:00:00.000Z';

const renderRankings = (getOverrides = () => ({})) =>
  renderApp({
    path: 'rankings',
    routes: {[ROUTE]: request => createRanking(getOverrides(request))},
  });

it('lists the podium, then the other players, then the pinned position', async () => {
  await renderRankings();

  await screen.findByText('jogador4');

  expect(
    screen.getAllByLabelText(/º lugar/).map(entry => entry.props['aria-label']),
  ).toEqual([
    '2º lugar: jogador2, 980 pontos',
    '1º lugar: jogador1, 990 pontos',
    '3º lugar: jogador3, 970 pontos',
    '4º lugar: jogador4, 960 pontos',
    '48º lugar: Você, 520 pontos, a 11 pts do 47º',
  ]);
});

it('opens on the week and switches to another period', async () => {
  await renderRankings(({params}) => ({
    items: [createRankedPlayer(1, {displayName: `${params.period}.leader`})],
  }));
  await screen.findByText('weekly.leader');

  await chooseOption('Mês');

  expect(await screen.findByText('monthly.leader')).toBeOnTheScreen();
});

it('shows the time left in the period', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    now: Date.parse('2027-01-16T12:30:00Z'),
  });

  await renderRankings(() => ({endsAt: WEEK_END}));

  expect(await screen.findByText('Termina em 1 dia e 14 h')).toBeOnTheScreen();
});

it('loads the next period when the current one ends', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    now: Date.parse('2027-01-18T02:58:00Z'),
  });
  const {api} = await renderRankings(() => ({endsAt: WEEK_END}));
  await screen.findByText('Termina em 2 min');
  api.setHandler(ROUTE, () => createRanking({items: [], currentUser: null}));

  await act(() => jest.advanceTimersByTime(150_000));

  expect(await screen.findByText('O pódio está vazio')).toBeOnTheScreen();
});

it('gives two tied players the first position and leaves the third vacant', async () => {
  await renderRankings(() => ({
    items: [createRankedPlayer(1), createRankedPlayer(1, {id: 2})],
  }));

  expect(await screen.findAllByLabelText(/^1º lugar/)).toHaveLength(2);
  expect(screen.getByText('Lugar vago')).toBeOnTheScreen();
});

it('shows a deleted account as anonymous', async () => {
  await renderRankings(() => ({
    items: [createRankedPlayer(1, {displayName: null})],
  }));

  expect(await screen.findByText('Anônimo')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderRankings(({query}) =>
    query.cursor === '960_4'
      ? {items: [createRankedPlayer(5)]}
      : {nextCursor: '960_4'},
  );

  expect(await screen.findByText('jogador5')).toBeOnTheScreen();
});

it('invites an unranked user to the Play tab', async () => {
  await renderRankings(() => ({currentUser: null}));

  await pressButton('Jogar');

  expect(
    await screen.findByRole('tab', {name: 'Jogar', selected: true}),
  ).toBeOnTheScreen();
});
