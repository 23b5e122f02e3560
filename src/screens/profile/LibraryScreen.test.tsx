import {act, screen} from '@testing-library/react-native';
import {enqueueWrite} from '@/services/sync/enqueueWrite';
import {createTitleSummary} from '@dev/fake-api/factories/catalogFactories';
import {createLibraryItem} from '@dev/fake-api/factories/progressFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, pressButton} from '@dev/testing/userActions';

const ROUTE = 'GET /library/:list';
const BACURAU = createTitleSummary({id: 'movie:446159', name: 'Bacurau'});

const renderLibrary = routes =>
  renderApp({path: 'profile/library/ratings', routes});

async function rateOffline(app) {
  await screen.findByText('Matrix');
  await app.setOnline(false);
  const write = {
    type: 'rating',
    title: BACURAU,
    rating: {stars: 5, review: null},
  };
  await act(() => app.runtime.store.dispatch(enqueueWrite(write)));
}

it('shows each rating with its stars and review', async () => {
  await renderLibrary();

  expect(
    await screen.findByRole('button', {
      name: 'Matrix, 4 estrelas, Envelheceu bem.',
    }),
  ).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderLibrary({
    [ROUTE]: ({query}) =>
      query.cursor
        ? {items: [createLibraryItem({title: BACURAU})], nextCursor: null}
        : {items: [createLibraryItem()], nextCursor: '1_movie:603'},
  });

  expect(await screen.findByText('Bacurau')).toBeOnTheScreen();
});

it('explains how to fill an empty list', async () => {
  await renderLibrary({[ROUTE]: () => ({items: [], nextCursor: null})});

  await chooseOption('Favoritos');

  expect(await screen.findByText(/^Toque no coração/)).toBeOnTheScreen();
});

it('lists a rating that was made offline', async () => {
  const app = await renderLibrary();

  await rateOffline(app);

  expect(
    await screen.findByRole('button', {name: 'Bacurau, 5 estrelas'}),
  ).toBeOnTheScreen();
});

it('counts a rating that was made offline on Profile', async () => {
  await rateOffline(await renderLibrary());

  await pressButton('Voltar');

  expect(
    await screen.findByRole('button', {name: '22 avaliações'}),
  ).toBeOnTheScreen();
});
