import {screen, userEvent} from '@testing-library/react-native';
import {
  createTrophy,
  createTrophyRoom,
} from '@dev/fake-api/factories/progressFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, pressButton} from '@dev/testing/userActions';

const renderTrophies = (getOverrides = () => ({})) =>
  renderApp({
    path: 'profile/trophies',
    routes: {
      'GET /trophies': ({query}) => createTrophyRoom(getOverrides(query)),
    },
  });

const describeFilters = ({category = 'all', tier = 'all'}) => ({
  items: [createTrophy({name: `${category}/${tier}`})],
});

const toggleTier = async name =>
  userEvent.press(await screen.findByRole('checkbox', {name}));

it('leads with the nearly earned trophies, then groups by category and tier', async () => {
  await renderTrophies(() => ({
    nearlyEarned: [createTrophy()],
    items: [
      createTrophy({tier: 'bronze'}),
      createTrophy({tier: 'silver'}),
      createTrophy({category: 'performance', tier: 'gold'}),
    ],
  }));

  await screen.findByRole('heading', {name: 'Ouro'});

  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children),
  ).toEqual([
    'Sala de troféus',
    'Quase lá',
    'Volume',
    'Bronze',
    'Prata',
    'Desempenho',
    'Ouro',
  ]);
});

it('filters by tier and category together', async () => {
  await renderTrophies(describeFilters);

  await toggleTier('Ouro: 9 de 60');
  await chooseOption('Desempenho');

  expect(await screen.findByText('performance/gold')).toBeOnTheScreen();
});

it('clears the tier filter on a second tap', async () => {
  await renderTrophies(describeFilters);
  await toggleTier(/^Ouro/);
  await screen.findByText('all/gold');

  await toggleTier(/^Ouro/);

  expect(await screen.findByText('all/all')).toBeOnTheScreen();
});

it('keeps the filters on screen when a filtered page fails to load', async () => {
  const app = await renderTrophies();
  await screen.findByText('21 de 25');
  await app.setOnline(false);

  await chooseOption('Desempenho');

  expect(await screen.findByText('Não deu para carregar')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Todos'})).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderTrophies(({cursor}) =>
    cursor === '48'
      ? {items: [createTrophy({name: 'Sem medo'})]}
      : {nextCursor: '48'},
  );

  expect(await screen.findByText('Sem medo')).toBeOnTheScreen();
});

describe('the trophy sheet', () => {
  it('states the condition of a locked trophy', async () => {
    await renderTrophies();

    await pressButton('Luz, câmera, ação, Prata, 21 de 25');

    expect(await screen.findByText('Termine 25 partidas')).toBeOnTheScreen();
  });

  it('states the unlock date in the device time zone', async () => {
    const unlockedAt = new Date(2027, 0, 10, 23, 30).toISOString();
    await renderTrophies(() => ({items: [createTrophy({unlockedAt})]}));

    await pressButton(/Conquistado$/);

    expect(
      await screen.findByText('Conquistado em 10 de janeiro de 2027'),
    ).toBeOnTheScreen();
  });

  it('shows a locked secret as "???" with no condition', async () => {
    const secret = createTrophy({
      isSecret: true,
      name: null,
      condition: null,
      icon: null,
      progress: null,
    });
    await renderTrophies(() => ({items: [secret]}));

    await pressButton('???, Prata, Secreto');

    expect(await screen.findByText(/^Sem spoilers/)).toBeOnTheScreen();
  });
});
