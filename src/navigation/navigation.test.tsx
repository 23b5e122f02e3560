import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '@dev/testing/renderApp';
import {pressButton} from '@dev/testing/userActions';

it('opens a title once after a double tap', async () => {
  await renderApp({path: 'search'});
  const poster = await screen.findByRole('button', {name: 'Parasita, 2019'});
  await fireEvent.press(poster);
  await fireEvent.press(poster);

  await pressButton('Voltar');

  expect(
    await screen.findByRole('button', {name: 'Filtros'}),
  ).toBeOnTheScreen();
});

it("returns to a tab's first screen from a link inside that tab", async () => {
  await renderApp({path: 'search/releases'});

  await pressButton('Explorar o catálogo');

  expect(
    await screen.findByRole('button', {name: 'Filtros'}),
  ).toBeOnTheScreen();
});
