import {screen, waitFor} from '@testing-library/react-native';
import {createProfile} from '@dev/fake-api/factories/progressFactories';
import {renderApp} from '@dev/testing/renderApp';
import {fillField, pressButton} from '@dev/testing/userActions';

const renderProfile = options => renderApp({path: 'profile', ...options});

async function submitName(name) {
  await pressButton(/^Editar nome/);
  await fillField('Nome de exibição', name);
  await pressButton('Salvar');
}

it.each([
  ['the level', 'Nível 23 · Continuísta'],
  ['the days played', '3 dias em 2 semanas'],
  ['the best genre', 'Terror'],
])('shows %s', async (_description, expectedText) => {
  await renderProfile();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the quiz statistics', async () => {
  await renderProfile();

  expect(await screen.findByLabelText('74% de acertos')).toBeOnTheScreen();
  expect(screen.getByLabelText('20 partidas')).toBeOnTheScreen();
  expect(screen.getByLabelText('21 maior sequência')).toBeOnTheScreen();
});

it('opens the list that a tile counts', async () => {
  await renderProfile();

  await pressButton('31 favoritos');

  expect(await screen.findByRole('radio', {name: 'Favoritos'})).toBeChecked();
});

it('opens the condition of a recent trophy', async () => {
  await renderProfile();

  await pressButton(/^Cadeira cativa/);

  expect(
    await screen.findByText('Alcance uma sequência de 14 dias'),
  ).toBeOnTheScreen();
});

it('invites a new account to its first match', async () => {
  await renderProfile({
    routes: {
      'GET /profile': () => createProfile({accuracy: null, matchCount: 0}),
    },
  });

  await pressButton('Jogar a primeira partida');

  expect(
    await screen.findByRole('tab', {name: 'Jogar', selected: true}),
  ).toBeOnTheScreen();
});

it('opens Settings when the profile cannot load', async () => {
  await renderProfile({fault: {route: 'GET /profile', isUnreachable: true}});
  await screen.findByText('Não deu para carregar');

  await pressButton('Ajustes');

  expect(
    await screen.findByRole('heading', {name: 'Ajustes'}),
  ).toBeOnTheScreen();
});

describe('the display name sheet', () => {
  it('saves the name without stray spaces', async () => {
    const {api} = await renderProfile();

    await submitName('  Ana   Lúcia ');

    await waitFor(() =>
      expect(api.getRequests('PATCH /account')).toMatchObject([
        {body: {displayName: 'Ana Lúcia'}},
      ]),
    );
  });

  it('shows a name that was saved offline', async () => {
    const app = await renderProfile();
    await screen.findByText('sessao.dupla');
    await app.setOnline(false);

    await submitName('lanterninha');

    expect(await screen.findByText('lanterninha')).toBeOnTheScreen();
  });

  it.each([' a ', 'a'.repeat(25)])('refuses the length of "%s"', async name => {
    const {api} = await renderProfile();

    await submitName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use de 2 a 24 caracteres.',
    );
    expect(api.getRequests('PATCH /account')).toEqual([]);
  });
});
